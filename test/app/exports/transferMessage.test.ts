import { expect, it } from 'vitest';

import { getFormatter, i18next } from '../../../app/src/i18n/i18n';
import { buildTransferMessage } from '../../../app/src/services/exports/transferMessage';
import { createLedger } from '../forms/fixtures';

it('names the user, because others read the message', () => {
  const i18n = { t: i18next.t, format: getFormatter('en-GB') };
  expect(buildTransferMessage(i18n, createLedger(), [{ fromId: 'B', toId: 'A', amount: 4210 }])).toBe(
    'Settling up for Thailand\nB pays A €42.10',
  );
});

import {
  buildCodeLink,
  buildTravellerLink,
  CODE_PURPOSES,
  parseCodeLink,
  parseTravellerLink,
} from '@waypurse/core/sharing/links';
import { formatShareId, parseShareId } from '@waypurse/core/sharing/shareId';
import { expect, it } from 'vitest';

const SHARE_ID = '01ABCDEFGH';

it.each([SHARE_ID, formatShareId(SHARE_ID), ' 01abc defgh ', 'OlABC–DEFGH'])(
  'reads the personal ID %j',
  (text) => {
    expect(parseShareId(text)).toBe(SHARE_ID);
  },
);

it.each(['01ABCDEFG', '01ABCDEFGHJ', '01ABCDEFGU'])('refuses the personal ID %j', (text) => {
  expect(parseShareId(text)).toBeNull();
});

it('reads the personal ID from its QR link', () => {
  expect(parseTravellerLink(buildTravellerLink(SHARE_ID))).toBe(SHARE_ID);
});

it('refuses a QR link of another scheme', () => {
  expect(parseTravellerLink(`https://example.com/traveller/${SHARE_ID}`)).toBeNull();
});

it.each(CODE_PURPOSES)('reads a mailed %s link', (purpose) => {
  expect(parseCodeLink(buildCodeLink({ purpose, code: '012345' }))).toEqual({ purpose, code: '012345' });
});

it.each(['waypurse://code/other/012345', 'waypurse://code/reset/12345', 'waypurse://'])(
  'ignores the link %s',
  (url) => {
    expect(parseCodeLink(url)).toBeNull();
  },
);

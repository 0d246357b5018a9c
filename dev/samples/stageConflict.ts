import { isRowOf } from '@waypurse/core/wire/rows';

import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './accounts';
import { createEntry } from './entries';
import { authenticate, pullAll, pushAll } from './httpUser';

const MERCHANT = 'Izakaya';

/** Makes both sample accounts edit one expense from the same base. Returns a message for the panel. */
export async function stageConflict(apiUrl: string): Promise<string> {
  const owner = await authenticate(apiUrl, 'login', {
    email: SAMPLE_ACCOUNTS.owner.email,
    password: SAMPLE_PASSWORD,
  });
  const companion = await authenticate(apiUrl, 'login', {
    email: SAMPLE_ACCOUNTS.companion.email,
    password: SAMPLE_PASSWORD,
  });
  const row = (await pullAll(companion))
    .filter((candidate) => isRowOf(candidate, 'expenses'))
    .find(({ data }) => data.merchant === MERCHANT);
  if (!row) return `The shared sample trip no longer has the expense “${MERCHANT}”.`;

  const { trip_id: tripId, row_id: rowId, edit_id: baseEditId, data } = row;
  const amount = Number(data.amount_local);
  await pushAll(owner, [
    createEntry(
      tripId,
      'expenses',
      rowId,
      { ...data, amount_local: String(amount + 900), note: 'With the second round' },
      baseEditId,
    ),
  ]);
  await pushAll(companion, [
    createEntry(tripId, 'expenses', rowId, { ...data, amount_local: String(amount + 300) }, baseEditId),
  ]);
  return `Alex and Bea both edited “${MERCHANT}”. Alex’s phone now asks which version to keep.`;
}

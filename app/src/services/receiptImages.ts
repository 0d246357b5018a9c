import { groupBy } from '@waypurse/core/collections';

import type { AccountContext } from './accountContext';
import { readOpenDecisions } from '../db/decisions';
import { deleteReceiptReference, readReceiptReferences } from '../db/receipts';
import { readRows, type RowCopy } from '../db/rows';
import type { FileStorage } from '../platform/servicePlatform';

/** An image that was just picked and is still in the system's cache, or one in the account's directory. */
export type ReceiptImage = { kind: 'picked'; uri: string } | { kind: 'stored'; path: string };

function getReceiptDirectory(userId: string): string {
  return `receipts/${userId}`;
}

/** Returns the image's relative path, first copying it out of the cache, which the system purges. */
export async function storeReceiptImage(
  { platform, userId }: AccountContext,
  image: ReceiptImage,
): Promise<string> {
  if (image.kind === 'stored') return image.path;
  const path = `${getReceiptDirectory(userId)}/${platform.generateId()}.jpg`;
  await platform.files.copyFile(image.uri, path);
  return path;
}

/** Never fails: a file that cannot be deleted now is collected at the next start. */
export async function discardReceiptImage({ platform }: AccountContext, path: string): Promise<void> {
  await platform.files.deleteFile(path).catch(() => undefined);
}

export async function deleteReceiptImages(
  files: FileStorage,
  userId: string,
  keptPaths: ReadonlySet<string> = new Set(),
): Promise<void> {
  for (const path of await files.listFiles(getReceiptDirectory(userId))) {
    if (!keptPaths.has(path)) await files.deleteFile(path);
  }
}

/** Deletes images that no expense or decision refers to. It runs at start, when no Undo can bring one back. */
export async function deleteUnusedReceiptImages({
  database,
  platform,
  userId,
}: AccountContext): Promise<void> {
  const usedPaths = await database.write(async (transaction) => {
    const references = await readReceiptReferences(transaction);
    let referrers: RowCopy[] = await readOpenDecisions(transaction);
    for (const [tripId, tripReferences] of groupBy(references, (reference) => reference.tripId)) {
      const rowIds = tripReferences.map((reference) => reference.expenseId);
      referrers = referrers.concat(await readRows(transaction, 'expenses', { tripId, rowIds }));
    }
    const usedIds = new Set(referrers.filter((row) => !row.data.deleted).map((row) => row.rowId));

    const paths = new Set<string>();
    for (const { expenseId, path } of references) {
      if (usedIds.has(expenseId)) paths.add(path);
      else await deleteReceiptReference(transaction, expenseId);
    }
    return paths;
  });
  await deleteReceiptImages(platform.files, userId, usedPaths);
}

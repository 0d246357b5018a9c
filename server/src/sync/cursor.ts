import { ApiError } from '../http/apiError';

export interface Cursor {
  epoch: string;
  /** The number of the user's ended memberships that were reported. It only grows. */
  endedCount: number;
  /** The last version sent, by membership id. Rejoining gives a new id and so restarts at zero. */
  versions: Map<number, number>;
}

const RADIX = 36;
const CURSOR_PATTERN = /^[0-9a-f-]{36}_[0-9a-z]{1,6}(_[0-9a-z]{1,10}\.[0-9a-z]{1,6})*$/;

/** Uses about ten characters a trip, so that 500 trips fit in a proxy's usual 8 KB request line. */
export function encodeCursor({ epoch, endedCount, versions }: Cursor): string {
  const pairs = [...versions].map(
    ([membershipId, version]) => `${membershipId.toString(RADIX)}.${version.toString(RADIX)}`,
  );
  return [epoch, endedCount.toString(RADIX), ...pairs].join('_');
}

export function decodeCursor(text: string): Cursor {
  if (!CURSOR_PATTERN.test(text))
    throw new ApiError(400, 'invalid_cursor', 'since must be a cursor returned by GET /sync');
  const [epoch = '', endedCount = '', ...pairs] = text.split('_');
  const versions = pairs.map((pair): [number, number] => {
    const [membershipId = '', version = ''] = pair.split('.');
    return [parseInt(membershipId, RADIX), parseInt(version, RADIX)];
  });
  return { epoch, endedCount: parseInt(endedCount, RADIX), versions: new Map(versions) };
}

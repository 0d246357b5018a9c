import { eq, sql } from 'drizzle-orm';

import { hashSecret } from '../accounts/secrets';
import { createUnauthorizedError } from '../accounts/sessions';
import type { Queryable } from '../db/connection';
import { memberships, sessions, trips } from '../db/schema';

export interface MembershipHead {
  membershipId: number;
  tripId: string;
  version: number;
}

/** The current version of each trip that a user is or was in. */
export interface Heads {
  userId: string;
  epoch: string;
  active: MembershipHead[];
  ended: MembershipHead[];
}

export type HeadsReader = (token: string) => Promise<Heads>;

/** Prepares the one indexed query of an idle poll, which also authenticates the token. */
export function createHeadsReader(database: Queryable): HeadsReader {
  const query = database
    .select({
      userId: sessions.userId,
      epoch: sql<string>`(select epoch from database_epoch)`,
      membershipId: memberships.id,
      tripId: memberships.tripId,
      isActive: memberships.active,
      version: trips.version,
    })
    .from(sessions)
    .leftJoin(memberships, eq(memberships.userId, sessions.userId))
    .leftJoin(trips, eq(trips.id, memberships.tripId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('read_heads');

  return async (token) => {
    const rows = await query.execute({ tokenHash: hashSecret(token) });
    if (!rows[0]) throw createUnauthorizedError();
    const heads: Heads = { userId: rows[0].userId, epoch: rows[0].epoch, active: [], ended: [] };
    for (const { membershipId, tripId, isActive, version } of rows) {
      if (membershipId === null || tripId === null || version === null) continue;
      (isActive ? heads.active : heads.ended).push({ membershipId, tripId, version });
    }
    return heads;
  };
}

import type { User } from '@waypurse/core/wire/accounts';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { users } from '../db/schema';
import { ApiError } from '../http/apiError';

export type UserRecord = typeof users.$inferSelect;

export function toWireUser(user: UserRecord): User {
  return {
    id: user.id,
    email: user.email,
    email_verified: user.emailVerified,
    display_name: user.displayName,
    home_currency: user.homeCurrency,
    share_id: user.emailVerified ? user.shareId : null,
    created_at: user.createdAt.toISOString(),
  };
}

/** The user was deleted while a request that names them was under way. */
export class DeletedUserError extends ApiError {
  constructor() {
    super(401, 'unauthorized', 'the account was deleted');
  }
}

function requireUser([user]: UserRecord[]): UserRecord {
  if (!user) throw new DeletedUserError();
  return user;
}

export async function getUser(database: Queryable, userId: string): Promise<UserRecord> {
  return requireUser(await database.select().from(users).where(eq(users.id, userId)));
}

/** Locks the user's row. To avoid deadlocks, never lock a trip after this in the same transaction. */
export async function lockUser(transaction: Queryable, userId: string): Promise<UserRecord> {
  return requireUser(await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

export async function findUserByEmail(database: Queryable, email: string): Promise<UserRecord | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

export async function updateUser(
  database: Queryable,
  userId: string,
  changes: Partial<UserRecord>,
): Promise<UserRecord> {
  if (Object.values(changes).every((value) => value === undefined)) return getUser(database, userId);
  return requireUser(await database.update(users).set(changes).where(eq(users.id, userId)).returning());
}

import type { Session } from '@waypurse/core/wire/accounts';
import { eq } from 'drizzle-orm';

import { generateToken, hashSecret } from './secrets';
import { toWireUser, type UserRecord } from './users';
import type { Queryable } from '../db/connection';
import { sessions } from '../db/schema';
import { ApiError } from '../http/apiError';

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'the Authorization header must hold a valid bearer token');
}

export function getBearerToken(headers: { authorization?: string }): string {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  return token;
}

/** Returns the id of the user that `token` belongs to. */
export async function authenticateToken(database: Queryable, token: string): Promise<string> {
  const [session] = await database
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashSecret(token)));
  if (!session) throw createUnauthorizedError();
  return session.userId;
}

export async function createSession(database: Queryable, user: UserRecord): Promise<Session> {
  const token = generateToken();
  await database.insert(sessions).values({ tokenHash: hashSecret(token), userId: user.id });
  return { token, user: toWireUser(user) };
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.userId, userId));
}

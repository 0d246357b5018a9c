import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { LoginRequest, Session, SignUpRequest } from '@waypurse/core/wire/accounts';

import type { ServerContext } from '../context';
import { consumeQuota } from './quotas';
import { generateShareId } from './secrets';
import { createSession } from './sessions';
import { findUserByEmail, lockUser } from './users';
import { sendVerificationMail } from './verification';
import { runTransaction } from '../db/connection';
import { users } from '../db/schema';
import { ApiError } from '../http/apiError';

function createInvalidCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'email or password is wrong');
}

export async function signUp(context: ServerContext, request: SignUpRequest): Promise<Session> {
  const [user] = await context.database
    .insert(users)
    .values({
      email: request.email,
      passwordHash: await hashPassword(request.password),
      displayName: request.display_name,
      homeCurrency: request.home_currency,
      shareId: generateShareId(),
    })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user) throw new ApiError(409, 'email_taken', 'email already has an account');

  context.tasks.track('send verification mail', sendVerificationMail(context, user));
  return createSession(context.database, user);
}

export async function logIn(context: ServerContext, { email, password }: LoginRequest): Promise<Session> {
  const refundQuota = await consumeQuota(context, 'failedLogins', email);
  const user = await findUserByEmail(context.database, email);
  if (!user?.passwordHash) {
    // Hashing takes as long as verifying, so the reply time does not reveal whether the account exists.
    await hashPassword(password);
    throw createInvalidCredentialsError();
  }
  if (!(await verifyPassword(user.passwordHash, password))) throw createInvalidCredentialsError();
  await refundQuota();

  return runTransaction(context.database, async (transaction) => {
    // A reset during the verification revoked all sessions, and must revoke this one too.
    const currentUser = await lockUser(transaction, user.id);
    if (currentUser.passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
    return createSession(transaction, currentUser);
  });
}

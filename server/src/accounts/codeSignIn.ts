import { hash as hashPassword } from '@node-rs/argon2';
import type { RedeemMagicLinkRequest, RedeemResetRequest, Session } from '@waypurse/core/wire/accounts';

import type { ServerContext } from '../context';
import { createInvalidCodeError, issueCode, redeemCode } from './codes';
import { consumeQuota } from './quotas';
import { generateToken } from './secrets';
import { createSession, deleteUserSessions } from './sessions';
import { findUserByEmail, updateUser, type UserRecord } from './users';
import { runTransaction } from '../db/connection';
import { buildCodeMail } from '../mail/codeMail';

type SignInPurpose = 'magic-link' | 'reset';

/** Returns a request id. Known and unknown addresses take the same steps, and the mail is sent after the reply. */
export async function requestSignInCode(
  context: ServerContext,
  purpose: SignInPurpose,
  email: string,
): Promise<string> {
  await consumeQuota(context, 'mails', email);
  const requestId = generateToken();
  const code = await issueCode(context, { purpose, requestId }, email);
  const user = await findUserByEmail(context.database, email);
  if (user) {
    const mail = buildCodeMail(user, { purpose, code }, context.settings.PUBLIC_URL);
    context.tasks.track('send sign-in mail', context.mailer.sendMail(mail));
  }
  return requestId;
}

async function redeemSignInCode(
  context: ServerContext,
  purpose: SignInPurpose,
  request: RedeemMagicLinkRequest,
): Promise<UserRecord> {
  const email = await redeemCode(context, { purpose, requestId: request.request_id }, request.code);
  const user = await findUserByEmail(context.database, email);
  if (!user) throw createInvalidCodeError();
  return user;
}

/** Marks the address verified, replaces the password and revokes every earlier session. */
function replaceCredentials(
  context: ServerContext,
  userId: string,
  passwordHash: string | null,
): Promise<Session> {
  return runTransaction(context.database, async (transaction) => {
    const user = await updateUser(transaction, userId, { emailVerified: true, passwordHash });
    await deleteUserSessions(transaction, userId);
    return createSession(transaction, user);
  });
}

export async function redeemMagicLink(
  context: ServerContext,
  request: RedeemMagicLinkRequest,
): Promise<Session> {
  const user = await redeemSignInCode(context, 'magic-link', request);
  // Someone else may have signed up with an unverified address, so its password and sessions are dropped.
  return user.emailVerified
    ? createSession(context.database, user)
    : replaceCredentials(context, user.id, null);
}

export async function redeemReset(context: ServerContext, request: RedeemResetRequest): Promise<Session> {
  const user = await redeemSignInCode(context, 'reset', request);
  return replaceCredentials(context, user.id, await hashPassword(request.password));
}

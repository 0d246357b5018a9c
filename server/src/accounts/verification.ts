import type { ServerContext } from '../context';
import { issueCode, redeemCode } from './codes';
import { consumeQuota } from './quotas';
import { updateUser, type UserRecord } from './users';
import { ApiError } from '../http/apiError';
import { buildCodeMail } from '../mail/codeMail';

export async function sendVerificationMail(context: ServerContext, user: UserRecord): Promise<void> {
  if (user.emailVerified) return;
  const refundQuota = await consumeQuota(context, 'mails', user.email);
  const code = await issueCode(context, { purpose: 'verify', requestId: user.id }, user.email);
  try {
    await context.mailer.sendMail(
      buildCodeMail(user, { purpose: 'verify', code }, context.settings.PUBLIC_URL),
    );
  } catch (error) {
    context.logger.error({ err: error }, 'SMTP delivery failed');
    await refundQuota();
    throw new ApiError(503, 'mail_unavailable', 'the mail server did not accept the message');
  }
}

export async function verifyEmail(context: ServerContext, userId: string, code: string): Promise<UserRecord> {
  await redeemCode(context, { purpose: 'verify', requestId: userId }, code);
  return updateUser(context.database, userId, { emailVerified: true });
}

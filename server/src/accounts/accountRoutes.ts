import { accountPatchSchema, userResponseSchema, verifyRequestSchema } from '@waypurse/core/wire/accounts';

import type { ServerContext } from '../context';
import { deleteAccount, updateProfile } from './profile';
import { generateShareId } from './secrets';
import { deleteSession, getBearerToken } from './sessions';
import { getUser, toWireUser, updateUser } from './users';
import { sendVerificationMail, verifyEmail } from './verification';
import type { Api } from '../http/types';

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  const { database } = context;
  const response = { 200: userResponseSchema };

  api.post(
    '/auth/verify',
    { schema: { summary: 'Verify the e-mail address', body: verifyRequestSchema, response } },
    async ({ userId, body }) => ({
      user: toWireUser(await verifyEmail(context, userId, body.code)),
    }),
  );

  api.post(
    '/auth/verify/resend',
    { schema: { summary: 'Mail a new verification code' } },
    async ({ userId }) => {
      await sendVerificationMail(context, await getUser(database, userId));
      return {};
    },
  );

  api.post('/auth/logout', { schema: { summary: 'Revoke the bearer token' } }, async ({ headers }) => {
    await deleteSession(database, getBearerToken(headers));
    return {};
  });

  api.get('/account', { schema: { summary: 'Read the account', response } }, async ({ userId }) => ({
    user: toWireUser(await getUser(database, userId)),
  }));

  api.patch(
    '/account',
    { schema: { summary: 'Change the name or home currency', body: accountPatchSchema, response } },
    async ({ userId, body }) => ({
      user: toWireUser(await updateProfile(context, userId, body)),
    }),
  );

  api.post(
    '/account/share-id',
    { schema: { summary: 'Replace the personal ID', response } },
    async ({ userId }) => ({
      user: toWireUser(await updateUser(database, userId, { shareId: generateShareId() })),
    }),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Leave all trips and erase the account' } },
    async ({ userId }) => {
      await deleteAccount(context, userId);
      return {};
    },
  );
}

import { type AccountPatch, type User, userResponseSchema } from '@waypurse/core/wire/accounts';

import type { AccountContext } from './accountContext';
import { emptyReplySchema } from './api/apiClient';

const userReplySchema = userResponseSchema.transform((reply) => reply.user);

export function fetchUser({ api }: AccountContext): Promise<User> {
  return api.get('/account', userReplySchema);
}

export function updateProfile({ api }: AccountContext, patch: AccountPatch): Promise<User> {
  return api.patch('/account', userReplySchema, patch);
}

export function verifyEmail({ api }: AccountContext, code: string): Promise<User> {
  return api.post('/auth/verify', userReplySchema, { code });
}

export async function resendVerification({ api }: AccountContext): Promise<void> {
  await api.post('/auth/verify/resend', emptyReplySchema);
}

export function replaceShareId({ api }: AccountContext): Promise<User> {
  return api.post('/account/share-id', userReplySchema);
}

export function deleteAccount({ api }: AccountContext): Promise<void> {
  return api.delete('/account');
}

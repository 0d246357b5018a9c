import {
  codeRequestResponseSchema,
  emailRequestSchema,
  loginRequestSchema,
  redeemMagicLinkRequestSchema,
  redeemResetRequestSchema,
  sessionSchema,
  signUpRequestSchema,
} from '@waypurse/core/wire/accounts';

import type { ServerContext } from '../context';
import { redeemMagicLink, redeemReset, requestSignInCode } from './codeSignIn';
import { logIn, signUp } from './passwordSignIn';
import type { Api } from '../http/types';

const SESSION_ROUTE = { security: [], response: { 200: sessionSchema } };
const CODE_REQUEST_ROUTE = {
  security: [],
  body: emailRequestSchema,
  response: { 200: codeRequestResponseSchema },
};

export function registerSignInRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/auth/signup',
    { schema: { summary: 'Create an account', body: signUpRequestSchema, ...SESSION_ROUTE } },
    ({ body }) => signUp(context, body),
  );

  api.post(
    '/auth/login',
    { schema: { summary: 'Sign in with a password', body: loginRequestSchema, ...SESSION_ROUTE } },
    ({ body }) => logIn(context, body),
  );

  api.post(
    '/auth/magic-link',
    { schema: { summary: 'Mail a sign-in code', ...CODE_REQUEST_ROUTE } },
    async ({ body }) => ({
      request_id: await requestSignInCode(context, 'magic-link', body.email),
    }),
  );

  api.post(
    '/auth/magic-link/redeem',
    { schema: { summary: 'Sign in with a code', body: redeemMagicLinkRequestSchema, ...SESSION_ROUTE } },
    ({ body }) => redeemMagicLink(context, body),
  );

  api.post(
    '/auth/reset',
    { schema: { summary: 'Mail a password reset code', ...CODE_REQUEST_ROUTE } },
    async ({ body }) => ({
      request_id: await requestSignInCode(context, 'reset', body.email),
    }),
  );

  api.post(
    '/auth/reset/redeem',
    { schema: { summary: 'Set a new password', body: redeemResetRequestSchema, ...SESSION_ROUTE } },
    ({ body }) => redeemReset(context, body),
  );
}

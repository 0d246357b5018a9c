import type { CodePurpose } from '@waypurse/core/sharing/links';
import {
  codeRequestResponseSchema,
  type LoginRequest,
  type Session,
  sessionSchema,
  type SignUpRequest,
} from '@waypurse/core/wire/accounts';
import { z } from 'zod';

import type { ServicePlatform } from '../platform/servicePlatform';
import { ApiClient } from './api/apiClient';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';
const CODE_REQUEST_KEY = 'session.codeRequest';

export type SignInPurpose = Exclude<CodePurpose, 'verify'>;

const codeRequestSchema = z.object({
  purpose: z.enum(['magic-link', 'reset']),
  email: z.string(),
  requestId: z.string(),
});

/** A mailed sign-in code that this phone asked for. */
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The iOS keychain outlives an uninstall and the settings do not, so a session needs both parts. */
export async function loadSession({
  secureStorage,
  settingsStorage,
}: ServicePlatform): Promise<Session | null> {
  const [token, user] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    settingsStorage.getItem(USER_KEY),
  ]);
  return sessionSchema.safeParse({ token, user: JSON.parse(user ?? 'null') }).data ?? null;
}

/** The user is written last and removed first, so a kill in between never pairs it with another account's token. */
export async function storeSession(
  { secureStorage, settingsStorage }: ServicePlatform,
  session: Session,
): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, session.token);
  await settingsStorage.setItem(USER_KEY, JSON.stringify(session.user));
  await secureStorage.removeItem(CODE_REQUEST_KEY);
}

export async function clearSession({ secureStorage, settingsStorage }: ServicePlatform): Promise<void> {
  await settingsStorage.removeItem(USER_KEY);
  await secureStorage.removeItem(TOKEN_KEY);
}

export function signUp({ http }: ServicePlatform, request: SignUpRequest): Promise<Session> {
  return new ApiClient(http).post('/auth/signup', sessionSchema, request);
}

export function logIn({ http }: ServicePlatform, request: LoginRequest): Promise<Session> {
  return new ApiClient(http).post('/auth/login', sessionSchema, request);
}

/** Asks for a mailed code. The request is stored, because the app may be closed while the user reads the mail. */
export async function requestSignInCode(
  { http, secureStorage }: ServicePlatform,
  purpose: SignInPurpose,
  email: string,
): Promise<CodeRequest> {
  const { request_id: requestId } = await new ApiClient(http).post(
    `/auth/${purpose}`,
    codeRequestResponseSchema,
    { email },
  );
  const request = { purpose, email, requestId };
  await secureStorage.setItem(CODE_REQUEST_KEY, JSON.stringify(request));
  return request;
}

export async function loadCodeRequest({ secureStorage }: ServicePlatform): Promise<CodeRequest | null> {
  return (
    codeRequestSchema.safeParse(JSON.parse((await secureStorage.getItem(CODE_REQUEST_KEY)) ?? 'null')).data ??
    null
  );
}

/** `password` is the new password of a reset. */
export function redeemSignInCode(
  { http }: ServicePlatform,
  request: CodeRequest,
  code: string,
  password?: string,
): Promise<Session> {
  return new ApiClient(http).post(`/auth/${request.purpose}/redeem`, sessionSchema, {
    request_id: request.requestId,
    code,
    password,
  });
}

import { z } from 'zod';

import { LIMITS } from '../limits';
import { currencySchema, idSchema, nameSchema } from './primitives';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }))
  .regex(/@.+\./, 'must have a domain');

export const passwordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);

/** A mailed six-digit code. Spaces and hyphens, as pasted from a mail, are ignored. */
export const codeSchema = z
  .string()
  .max(20)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must be six digits');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  email_verified: z.boolean(),
  display_name: z.string(),
  home_currency: z.string(),
  share_id: z.string().nullable().describe('Null until the e-mail address is verified'),
  created_at: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  display_name: nameSchema,
  home_currency: currencySchema,
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.maxPasswordLength),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const emailRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({ code: codeSchema });

export const redeemMagicLinkRequestSchema = z.object({
  request_id: z.string().min(1).max(200),
  code: codeSchema,
});
export type RedeemMagicLinkRequest = z.infer<typeof redeemMagicLinkRequestSchema>;

export const redeemResetRequestSchema = redeemMagicLinkRequestSchema.extend({ password: passwordSchema });
export type RedeemResetRequest = z.infer<typeof redeemResetRequestSchema>;

export const accountPatchSchema = z.object({
  display_name: nameSchema.optional(),
  home_currency: currencySchema.optional(),
});
export type AccountPatch = z.infer<typeof accountPatchSchema>;

export const userResponseSchema = z.object({ user: userSchema });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const codeRequestResponseSchema = z.object({ request_id: z.string() });

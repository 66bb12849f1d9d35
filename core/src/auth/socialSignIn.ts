import * as z from 'zod';
import { nameSchema, timeZoneSchema } from '../model';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;

const commonFieldsSchema = z.object({
  identityToken: z.string(),
  timezone: timeZoneSchema.default('UTC'),
});

export const socialSignInRequestSchema = z.discriminatedUnion('provider', [
  commonFieldsSchema.extend({
    provider: z.literal('apple'),
    /** The identity token holds its SHA-256 digest in hexadecimal. */
    nonce: z.string().min(1),
    authorizationCode: z.string().min(1),
    /** Apple gives the name to the device only, and only at the first sign-in. */
    displayName: nameSchema.optional().catch(undefined),
  }),
  commonFieldsSchema.extend({ provider: z.literal('google') }),
]);

export type IdentityProviderName = (typeof IDENTITY_PROVIDERS)[number];
export type SocialCredential = z.input<typeof socialSignInRequestSchema>;
export type SocialSignInRequest = z.output<typeof socialSignInRequestSchema>;

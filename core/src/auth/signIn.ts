import * as z from 'zod';
import { emailSchema, timeZoneSchema, type User } from '../model';
import type { Instant } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const SIGN_IN_ATTEMPT_LIMIT = 5;

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/, 'Expected digits only'),
  timezone: timeZoneSchema.default('UTC'),
});

export type CodeRequest = z.output<typeof codeRequestSchema>;
export type VerifyRequest = z.output<typeof verifyRequestSchema>;
export type SignInResponse = {
  token: string;
  user: User;
  /** When the database was last restored from a backup, if ever. */
  restoredAt?: Instant;
};

import type * as z from 'zod';
import { LIMITS } from '../model';
import type { ErrorDetail, MutationResult } from './messages';

/** Every error code of the API, with its HTTP status. The app translates these codes. */
const ERROR_STATUSES = {
  MALFORMED_REQUEST: 400,
  VALIDATION_FAILED: 400,
  LIMIT_EXCEEDED: 400,
  INVALID_CODE: 400,
  CODE_EXPIRED: 400,
  IDENTITY_REFUSED: 400,
  EMAIL_UNVERIFIED: 400,
  RECEIPT_INVALID: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  PLAN_REQUIRED: 403,
  NOT_FOUND: 404,
  INVITE_CLOSED: 404,
  CURSOR_INVALID: 409,
  ALREADY_MEMBER: 409,
  RECEIPT_USED: 409,
  CALENDAR_INVALID: 422,
  CALENDAR_NOT_PUBLIC: 422,
  CALENDAR_TOO_LARGE: 422,
  INTEGRATION_REFUSED: 422,
  INTEGRATION_UNREACHABLE: 424,
  TOO_MANY_ATTEMPTS: 429,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  INTEGRATIONS_DISABLED: 501,
  MAIL_UNAVAILABLE: 503,
  IDENTITY_UNAVAILABLE: 503,
  BILLING_UNAVAILABLE: 503,
  DATABASE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** A failure that the API reports to the client, for a whole request or for one mutation. */
export class ServiceError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: unknown;

  constructor(
    code: ErrorCode,
    message: string,
    options: { status?: number; details?: unknown; cause?: unknown } = {},
  ) {
    super(message, options);
    this.code = code;
    this.status = options.status ?? ERROR_STATUSES[code];
    this.details = options.details;
  }

  toDetail(): ErrorDetail {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function createLimitError(limit: keyof typeof LIMITS, status?: number): ServiceError {
  const max = LIMITS[limit];
  return new ServiceError('LIMIT_EXCEEDED', `The limit ${limit} (${max}) is exceeded`, {
    status,
    details: { limit, max },
  });
}

/** Throws `VALIDATION_FAILED` with the path of the first issue, prefixed by `basePath`. */
export function parseInput<S extends z.ZodType>(
  schema: S,
  input: unknown,
  basePath: readonly (string | number)[] = [],
): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = [...basePath, ...(issue?.path ?? [])].join('.') || 'body';
  throw new ServiceError('VALIDATION_FAILED', `${path}: ${issue?.message}`, { details: { path } });
}

/** Returns the result of a mutation that `error` refuses permanently; rethrows any other error. */
export function toRefusedResult(id: string, error: unknown): MutationResult {
  if (error instanceof ServiceError) {
    const { status } = error;
    if (status === 400 || status === 403 || status === 404) {
      return { id, status, error: error.toDetail() };
    }
  }
  throw error;
}

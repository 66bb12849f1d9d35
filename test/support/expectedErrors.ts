import type { ErrorCode } from '@nowlane/core';

/** Returns the expected result of a refused mutation, for `toMatchObject`. */
export function buildRefusal(status: number, code: ErrorCode, details?: object) {
  return { status, error: { code, ...(details && { details }) } };
}

/** Returns the expected response to a failed request, for `toMatchObject`. */
export function buildErrorResponse(status: number, code: ErrorCode, details?: object) {
  return { status, body: { error: buildRefusal(status, code, details).error } };
}

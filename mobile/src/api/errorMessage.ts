import { t } from '../i18n';
import { errors } from '../i18n/en/errors';
import { ApiError } from './httpClient';

/** Returns the user-facing text for an API error code. */
export function translateErrorCode(code: string): string {
  return t(`errors.${code in errors ? (code as keyof typeof errors) : 'UNKNOWN'}`);
}

export function getErrorMessage(error: unknown): string {
  return translateErrorCode(error instanceof ApiError ? error.code : 'UNKNOWN');
}

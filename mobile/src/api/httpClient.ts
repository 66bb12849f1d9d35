import type { ErrorDetail } from '@nowlane/core';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

/** The `code` of an `ApiError` for which the API sent no error body. */
const UNREACHABLE = 'UNREACHABLE';

export type HttpClient = AxiosInstance;

export class ApiError extends Error {
  /** `null` when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly details: unknown;

  constructor(status: number | null, { code, message, details }: ErrorDetail) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export type Authorization = { token: string; onUnauthorized?: () => void };

/** Returns a client whose requests reject with `ApiError`. */
export function createHttpClient(apiUrl: string, authorization?: Authorization): HttpClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authorization && { Authorization: `Bearer ${authorization.token}` },
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<{ error?: ErrorDetail } | undefined>(error)) throw error;
    const status = error.response?.status ?? null;
    if (status === 401) authorization?.onUnauthorized?.();
    throw new ApiError(
      status,
      error.response?.data?.error ?? { code: UNREACHABLE, message: error.message },
    );
  });
  return client;
}

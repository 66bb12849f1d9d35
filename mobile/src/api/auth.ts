import type { CodeRequest, SignInResponse, VerifyRequest } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export async function requestSignInCode(http: HttpClient, request: CodeRequest): Promise<void> {
  await http.post('/auth/code', request);
}

export async function verifySignInCode(
  http: HttpClient,
  request: VerifyRequest,
): Promise<SignInResponse> {
  return (await http.post<SignInResponse>('/auth/verify', request)).data;
}

export async function revokeToken(http: HttpClient): Promise<void> {
  await http.post('/auth/sign-out');
}

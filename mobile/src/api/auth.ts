import type {
  CodeRequest,
  IdentityProviderName,
  SignInResponse,
  SocialCredential,
  VerifyRequest,
} from '@nowlane/core';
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

export async function fetchIdentityProviders(http: HttpClient): Promise<IdentityProviderName[]> {
  return (await http.get<IdentityProviderName[]>('/auth/providers')).data;
}

export async function verifySocialCredential(
  http: HttpClient,
  credential: SocialCredential,
): Promise<SignInResponse> {
  return (await http.post<SignInResponse>('/auth/social', credential)).data;
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http.delete('/account');
}

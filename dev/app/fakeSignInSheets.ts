import type { IdentityProviderName, SocialCredential } from '@nowlane/core';
import { createHttpClient } from '@nowlane/mobile/src/api/httpClient';
import type { SignInSheet, SignInSheets } from '@nowlane/mobile/src/services/socialSignIn';

/** Sheets that return a credential from the dev server's identity issuer. */
export function createFakeSignInSheets(apiUrl: string): SignInSheets {
  const http = createHttpClient(apiUrl);
  function createSheet(provider: IdentityProviderName): SignInSheet {
    return async () => (await http.post<SocialCredential>(`/dev/credentials/${provider}`)).data;
  }
  return { apple: createSheet('apple'), google: createSheet('google') };
}

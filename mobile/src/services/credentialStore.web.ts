import type { Credentials } from '../store/account';
import type { CredentialStore } from '../store/accountManager';

const CREDENTIALS_KEY = 'nowlane.credentials';

export const credentialStore: CredentialStore = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null,
  writeCredentials: async (credentials) =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
};

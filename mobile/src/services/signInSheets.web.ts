import type { SignInSheets } from './socialSignIn';

export const signInSheets: SignInSheets = { apple: null, google: null };

import type { IdentityProviderName, SocialCredential } from '@nowlane/core';

/** Presents a provider's own sheet. Resolves with `null` if the user closes it. */
export type SignInSheet = () => Promise<SocialCredential | null>;

export type SignInSheets = Record<IdentityProviderName, SignInSheet | null>;

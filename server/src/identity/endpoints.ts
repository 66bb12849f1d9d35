export type IssuerEndpoints = { issuers: string[]; keysUrl: string };

export type IdentityEndpoints = {
  apple: IssuerEndpoints & { tokenUrl: string; revokeUrl: string };
  google: IssuerEndpoints;
};

export const PUBLIC_IDENTITY_ENDPOINTS: IdentityEndpoints = {
  apple: {
    issuers: ['https://appleid.apple.com'],
    keysUrl: 'https://appleid.apple.com/auth/keys',
    tokenUrl: 'https://appleid.apple.com/auth/token',
    revokeUrl: 'https://appleid.apple.com/auth/revoke',
  },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

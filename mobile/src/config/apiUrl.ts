const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Returns `apiUrl` without a trailing slash. The bearer token is never sent unencrypted. */
export function validateApiUrl(apiUrl: string | undefined): string {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  const { protocol, hostname } = new URL(apiUrl);
  if (protocol !== 'https:' && !LOOPBACK_HOSTS.includes(hostname)) {
    throw new Error(`The API address must use https: unless it is loopback; received ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}

/** The web build defaults to the origin that served it. */
export function getConfiguredApiUrl(): string | undefined {
  return process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin;
}

import { lookup } from 'node:dns';
import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import { isIP, type LookupFunction } from 'node:net';
import { LIMITS, ServiceError } from '@nowlane/core';
import axios, { isAxiosError } from 'axios';
import ipaddr from 'ipaddr.js';

const MAX_REDIRECT_COUNT = 5;
const REFUSAL_STATUSES = [401, 403, 404, 410];
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

export type DownloadOptions = {
  isAllowedAddress?: (ipAddress: string) => boolean;
  timeoutMs?: number;
  /** Applies after decompression. */
  maxBytes?: number;
};

export function isPublicAddress(ipAddress: string): boolean {
  const address = ipaddr.process(ipAddress);
  return (
    address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE))
  );
}

function createAddressError(): ServiceError {
  return new ServiceError('CALENDAR_NOT_PUBLIC', 'The feed host has a non-public IP address');
}

/** The socket connects to the addresses that were checked, so a second DNS answer has no effect. */
function createGuardedLookup(isAllowedAddress: (ipAddress: string) => boolean): LookupFunction {
  return (hostname, options, callback) =>
    lookup(hostname, options, (error, result, family) => {
      if (error) return callback(error, []);
      const addresses =
        typeof result === 'string' ? [result] : result.map(({ address }) => address);
      callback(addresses.every(isAllowedAddress) ? null : createAddressError(), result, family);
    });
}

/** The result has no `cause`, because the errors of axios contain the secret address. */
function toServiceError(error: unknown): ServiceError {
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    if (cause instanceof ServiceError) return cause;
  }
  const { response, code, message } = isAxiosError(error) ? error : {};
  if (response && REFUSAL_STATUSES.includes(response.status)) {
    return new ServiceError('INTEGRATION_REFUSED', `The feed returned status ${response.status}`);
  }
  if (message?.startsWith('maxContentLength'))
    return new ServiceError('CALENDAR_TOO_LARGE', message);
  return new ServiceError(
    'INTEGRATION_UNREACHABLE',
    `The feed request failed (${response?.status ?? code})`,
  );
}

/** Downloads `url` from allowed IP addresses only. Rejects with a `ServiceError`. */
export async function downloadFeed(
  url: string,
  {
    isAllowedAddress = isPublicAddress,
    timeoutMs = 12_000,
    maxBytes = LIMITS.bytesPerFile,
  }: DownloadOptions = {},
): Promise<string> {
  // Node does not call `lookup` for a host that is already an IP address.
  function assertAllowedHost(hostname: string): void {
    const host = hostname.replace(/^\[|\]$/g, '');
    if (isIP(host) && !isAllowedAddress(host)) throw createAddressError();
  }

  const agentOptions = { lookup: createGuardedLookup(isAllowedAddress) };
  try {
    assertAllowedHost(new URL(url).hostname);
    const response = await axios.get<string>(url, {
      headers: { Accept: 'text/calendar, */*', 'User-Agent': 'Mozilla/5.0 (compatible; Nowlane)' },
      responseType: 'text',
      signal: AbortSignal.timeout(timeoutMs),
      maxContentLength: maxBytes,
      maxRedirects: MAX_REDIRECT_COUNT,
      beforeRedirect: ({ hostname }) => assertAllowedHost(hostname),
      // A proxy would resolve the host itself, out of the guard's reach.
      proxy: false,
      httpAgent: new HttpAgent(agentOptions),
      httpsAgent: new HttpsAgent(agentOptions),
    });
    return response.data;
  } catch (error) {
    throw toServiceError(error);
  }
}

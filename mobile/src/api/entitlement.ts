import type { Entitlement } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export async function fetchEntitlement(http: HttpClient): Promise<Entitlement> {
  return (await http.get<Entitlement>('/entitlement')).data;
}

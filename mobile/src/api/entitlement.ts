import type { Entitlement, PlanOffer } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export async function fetchEntitlement(http: HttpClient): Promise<Entitlement> {
  return (await http.get<Entitlement>('/entitlement')).data;
}

export async function fetchPlanOffers(http: HttpClient): Promise<PlanOffer[]> {
  return (await http.get<PlanOffer[]>('/entitlement/plans')).data;
}

export async function redeemReceipt(http: HttpClient, receipt: string): Promise<Entitlement> {
  return (await http.post<Entitlement>('/entitlement/receipts', { receipt })).data;
}

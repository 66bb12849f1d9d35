import { isPaidPlan, type PaidPlan } from '@nowlane/core';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { paywall } from '../../i18n/en/paywall';
import type { StoreOffer } from '../../services/billing';
import { useServices } from '../../services/services';
import { useAccount } from '../../store/hooks';
import { cacheEntitlement } from '../entitlement/entitlementCache';

const SLOW_REQUEST_MS = 8_000;

type CheckoutRequest = PaidPlan | 'restore';
type CheckoutNotice = keyof typeof paywall.notices;
export type CheckoutSuccess = 'purchased' | 'restored';

export type Checkout = {
  offers: UseQueryResult<StoreOffer[]>;
  pendingRequest: CheckoutRequest | null;
  lastRequest: CheckoutRequest | undefined;
  notice: CheckoutNotice | null;
  error: Error | null;
  submitRequest: (request: CheckoutRequest) => void;
};

/** `onSuccess` runs only while the caller is mounted; the entitlement is cached either way. */
export function useCheckout(onSuccess: (outcome: CheckoutSuccess) => void): Checkout {
  const account = useAccount();
  const { createBilling } = useServices();
  const billing = useMemo(() => createBilling(account), [createBilling, account]);
  const offers = useQuery({ queryKey: ['planOffers'], queryFn: () => billing.getPlans() });
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  const { mutate, isPending, variables, error, submittedAt } = useMutation({
    async mutationFn(request: CheckoutRequest): Promise<CheckoutSuccess | CheckoutNotice> {
      if (request === 'restore') {
        const entitlement = await billing.restore();
        cacheEntitlement(account, entitlement);
        return isPaidPlan(entitlement.plan) ? 'restored' : 'nothingToRestore';
      }
      const result = await billing.purchase(request);
      if (result.status === 'purchased') cacheEntitlement(account, result.entitlement);
      return result.status;
    },
  });

  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setNotice('slow'), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, [isPending, submittedAt]);

  function submitRequest(request: CheckoutRequest): void {
    setNotice(null);
    mutate(request, {
      onSettled(outcome) {
        const isSuccess = outcome === 'purchased' || outcome === 'restored';
        setNotice(isSuccess ? null : (outcome ?? null));
        if (isSuccess) onSuccess(outcome);
      },
    });
  }

  const pendingRequest = isPending ? variables : null;
  return { offers, pendingRequest, lastRequest: variables, notice, error, submitRequest };
}

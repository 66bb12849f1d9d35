import type { PlanOffer } from '@nowlane/core';

export function formatPrice(
  { price, currency }: Pick<PlanOffer, 'price' | 'currency'>,
  locale: string,
): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(price);
}

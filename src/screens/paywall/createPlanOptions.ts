import type { Product, ProductId } from '../../ports/purchases';
import { formatPercent } from '../../ui/format';

const MIN_ADVERTISED_SAVING = 0.05;

export interface PlanOption {
  productId: ProductId;
  title: string;
  subtitle: string;
  displayPrice: string;
  savingLabel: string | null;
  purchaseLabel: string;
  billingNote: string;
}

const RENEWAL_NOTE = 'Renews automatically until you cancel.';

function formatSaving(yearly: Product, monthly: Product | undefined): string | null {
  if (monthly?.currencyCode !== yearly.currencyCode) return null;
  const saving = 1 - yearly.price / (12 * monthly.price);
  return saving >= MIN_ADVERTISED_SAVING ? `Save ${formatPercent(saving)}` : null;
}

function createPlanOption(product: Product, monthly: Product | undefined): PlanOption {
  const { id: productId, displayPrice, price, currencyCode } = product;
  const common = { productId, displayPrice, savingLabel: null, billingNote: RENEWAL_NOTE };
  switch (productId) {
    case 'pro_yearly': {
      const currencyFormat = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
      return {
        ...common,
        title: 'Yearly',
        subtitle: `${currencyFormat.format(price / 12)} a month`,
        savingLabel: formatSaving(product, monthly),
        purchaseLabel: `Subscribe for ${displayPrice} a year`,
      };
    }
    case 'pro_monthly':
      return {
        ...common,
        title: 'Monthly',
        subtitle: 'Cancel any time',
        purchaseLabel: `Subscribe for ${displayPrice} a month`,
      };
    case 'pro_lifetime':
      return {
        ...common,
        title: 'Lifetime',
        subtitle: 'Pay once',
        purchaseLabel: `Buy for ${displayPrice}`,
        billingNote: 'One payment, no subscription.',
      };
  }
}

export const PLAN_ORDER: ProductId[] = ['pro_yearly', 'pro_monthly', 'pro_lifetime'];

/** One option for each product that the store lists, in `PLAN_ORDER`. */
export function createPlanOptions(products: Product[]): PlanOption[] {
  const monthly = products.find(({ id }) => id === 'pro_monthly');
  return PLAN_ORDER.flatMap((productId) => products.filter(({ id }) => id === productId)).map((product) =>
    createPlanOption(product, monthly),
  );
}

import Big from 'big.js';

const MONTHS_PER_YEAR = 12;

export type Product = {
  id: string;
  period: 'month' | 'year';
  /** A decimal string. */
  price: string;
  currency: string;
};

export function getMonthlyPrice({ price, period }: Product): string {
  return new Big(price).div(period === 'year' ? MONTHS_PER_YEAR : 1).toFixed(2);
}

/** Returns what `product` saves over the monthly product, rounded down so as never to overstate. */
export function getSavingPercent(product: Product, products: Product[]): number {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  if (product.period !== 'year' || !monthlyProduct) return 0;
  const fullPrice = new Big(monthlyProduct.price).times(MONTHS_PER_YEAR);
  if (fullPrice.lte(product.price)) return 0;
  return fullPrice
    .minus(product.price)
    .times(100)
    .div(fullPrice)
    .round(0, Big.roundDown)
    .toNumber();
}

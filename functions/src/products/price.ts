import type { Item } from './merchantFeed';

const IN_EUROS = /^(?:eur|€)(.+)$|^(.+)(?:eur|€)$/i;
const AMOUNT = /^(\d{1,7})(?:[.,](\d\d?|\d\d00+))?$/;
/** `1.299,00` or `1,299.00`. Without its decimals, `1.299` could be either amount, and is refused. */
const AMOUNT_WITH_THOUSANDS = /^\d{1,3}(?:\.\d{3},|,\d{3}\.)\d\d?$/;

/** What the buyer pays today, in cents. */
export function currentPrice(item: Item, now: Date): number | undefined {
  const price = readEuroCents(item('price'));
  const salePrice = readEuroCents(item('sale_price'));
  if (price === undefined || salePrice === undefined) return price;
  return isOnSale(item('sale_price_effective_date'), now) ? Math.min(price, salePrice) : price;
}

function readEuroCents(text: string): number | undefined {
  const [, afterCurrency, beforeCurrency] = IN_EUROS.exec(text.replace(/\s/g, '')) ?? [];
  const amount = afterCurrency ?? beforeCurrency ?? '';
  const digits = AMOUNT_WITH_THOUSANDS.test(amount) ? amount.replace(/[.,]/, '') : amount;
  const [, euros = '', decimals = ''] = AMOUNT.exec(digits) ?? [];
  const cents = Number(euros + decimals.padEnd(2, '0').slice(0, 2));
  return cents > 0 ? cents : undefined;
}

/** A sale without dates always runs, and one whose dates can't be read never does. */
function isOnSale(period: string, now: Date): boolean {
  if (period === '') return true;
  const [start = '', end = ''] = period.split('/').map((date) => date.trim());
  const lastMoment = end.includes('T') ? end : `${end}T23:59:59Z`;
  return new Date(start) <= now && now <= new Date(lastMoment);
}

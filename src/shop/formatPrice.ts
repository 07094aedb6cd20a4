export function formatPrice(euroCents: number, locale: string): string {
  return (euroCents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
}

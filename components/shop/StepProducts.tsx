import type { ReactElement } from 'react';
import type { ProductKey } from '@/src/shop/productKeys';

export function StepProducts(_props: { productIds: ProductKey[] }): ReactElement | null {
  return null;
}

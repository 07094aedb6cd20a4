import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export function ShopScreen(): ReactElement {
  return <Page title="Shop">{null}</Page>;
}

import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export function SellerPageScreen(): ReactElement {
  return <Page title="SellerPage">{null}</Page>;
}

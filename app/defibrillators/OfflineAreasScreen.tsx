import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export function OfflineAreasScreen(): ReactElement {
  return <Page title="OfflineAreas">{null}</Page>;
}

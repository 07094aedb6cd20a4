import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export function FinderScreen(): ReactElement {
  return <Page title="Finder">{null}</Page>;
}

import type { ReactElement } from 'react';
import type { MapViewProps } from '@/src/services/mapView';

export function MapViewStandIn(_props: MapViewProps): ReactElement {
  return <></>;
}

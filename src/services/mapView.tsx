import type { ReactElement } from 'react';

export type MapViewProps = object;

export function PhoneMapView(_props: MapViewProps): ReactElement {
  return <></>;
}

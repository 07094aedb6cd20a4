import type { ReactElement } from 'react';
import { StateMessage } from '@/components/ui';
import type { Position } from '@/src/location/usePosition';

/** Why there is no position, and the way out; or why the one found can't be trusted. */
export function PositionStatus({
  position,
}: {
  position: Position;
  onRetry: () => void;
}): ReactElement | null {
  return position.status === 'found' ? null : (
    <StateMessage icon="spinner" title={position.status} />
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import type { Aed } from '@/src/defibrillators/aed';
import type { Point } from '@/src/defibrillators/grid';
import { useSearch } from '@/src/defibrillators/useSearch';
import { DeviceSheet } from './DeviceSheet';
import { FoundDevices } from './FoundDevices';
import { NothingFound } from './NothingFound';

/** Searches around a position. An open Device card outlasts the result that it was opened from. */
export function Search({ position, offers }: { position: Point; offers: ReactNode }): ReactElement {
  const { result, updating, retry } = useSearch(position);
  const [opened, setOpened] = useState<Aed | null>(null);
  return (
    <>
      {result.status === 'found' ? (
        <FoundDevices
          found={result}
          updating={updating}
          position={position}
          offers={offers}
          onOpen={setOpened}
          onRetry={retry}
        />
      ) : (
        <NothingFound result={result} updating={updating} onRetry={retry} />
      )}
      {opened && <DeviceSheet aed={opened} position={position} onClose={() => setOpened(null)} />}
    </>
  );
}

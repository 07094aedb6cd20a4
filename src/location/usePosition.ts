import { useEffect, useState } from 'react';
import type { Fix } from '@/src/services/location';
import { useServices } from '@/src/services/ServicesContext';

export type Position =
  | { status: 'locating' | 'denied' | 'switchedOff' | 'noFix' }
  | { status: 'found'; fix: Fix; old: boolean; approximate: boolean };

export function usePosition(): { position: Position; retry: () => void } {
  const { location } = useServices();
  const [position, setPosition] = useState<Position>({ status: 'locating' });
  useEffect(() => {
    void location.requestAccess().then((access) => {
      if (access !== 'granted') setPosition({ status: access });
      else
        void location.watch((fix) =>
          setPosition({ status: 'found', fix, old: false, approximate: false }),
        );
    });
  }, [location]);
  return { position, retry: () => undefined };
}

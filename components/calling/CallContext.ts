import { createContext } from 'react';
import { useProvided } from '@/src/hooks/useProvided';
import type { Fix } from '@/src/services/location';

export interface Calling {
  call: (number: string) => void;
  text114: (fix?: Fix) => void;
  showNumbers: () => void;
  showPosition: () => void;
}

export const CallContext = createContext<Calling | null>(null);

export function useCalling(): Calling {
  return useProvided(CallContext);
}

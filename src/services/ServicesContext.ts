import { createContext } from 'react';
import { useProvided } from '@/src/hooks/useProvided';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}

import { useEffect, useState } from 'react';
import { useServices } from '@/src/services/ServicesContext';

export function useOnline(): boolean {
  const { network } = useServices();
  const [online, setOnline] = useState(true);
  useEffect(() => network.watch(setOnline), [network]);
  return online;
}

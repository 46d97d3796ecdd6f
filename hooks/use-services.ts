import { createContext, useContext } from 'react';

import type { PlatformAdapters } from '@/platform/adapters';
import type { Services } from '@/services/create-services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useAdapters(): PlatformAdapters {
  return useServices().adapters;
}

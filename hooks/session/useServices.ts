import { createContext, use } from 'react';
import type { Services } from '@/services';

export type { Services };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was started without its services.');
  return services;
}

/** Silent where the app could not start, as on the screen for a missing configuration. */
export const useHaptics = () => use(ServicesContext)?.device.feel;

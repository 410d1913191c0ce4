import { useServices } from './useServices';
import { endSession } from './transitions';

export function useSignOut() {
  const services = useServices();
  return () => endSession(services, null);
}

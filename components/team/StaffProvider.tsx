import type { ReactNode } from 'react';
import { useCall } from '@/hooks/queries/useCall';
import { StaffContext } from '@/hooks/session/useStaff';

/** Reads the colleagues' names once, for every row that shows one. */
export function StaffProvider({ children }: { children: ReactNode }) {
  const staff = useCall('getStaff', {}, { isFinal: true }).data?.staff;
  return <StaffContext value={staff}>{children}</StaffContext>;
}

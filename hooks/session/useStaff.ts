import { createContext, use, useCallback } from 'react';
import type { Colleague } from '@/domain/calls/team';

export const StaffContext = createContext<Colleague[] | undefined>(undefined);

export const useStaff = () => use(StaffContext);

/** History names people by e-mail. This gives the name to show, or the address where there is none. */
export function useStaffName() {
  const staff = useStaff();
  return useCallback(
    <Email extends string | null | undefined>(email: Email): Email | string => {
      const colleague =
        staff?.find((one) => one.email === email) ??
        staff?.find(({ formerEmails }) => formerEmails.some((former) => former === email));
      return colleague?.name ?? email;
    },
    [staff],
  );
}

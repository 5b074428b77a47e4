import { useEffect } from 'react';
import { useIsStaff } from '@/hooks/account';
import { useCheckInUpkeep } from '@/hooks/checkIns';
import { useMyPasses } from '@/hooks/passes';

/** Gets passes and check-in ready for a lost connection, before their screens are ever opened. */
export function DeskUpkeep(): null {
  const staff = useIsStaff();
  useMyPasses();
  useCheckInUpkeep();
  useEffect(() => {
    // A browser fetches these screens apart from the rest, and tries again when one is opened.
    import('./PassScreen').catch(() => undefined);
    if (staff) import('@/app/staff/checkIn/CheckInScreen').catch(() => undefined);
  }, [staff]);
  return null;
}

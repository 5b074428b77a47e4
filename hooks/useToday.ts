import { useEffect, useState } from 'react';
import type { Day } from '@/domain/rules/calendar';
import { facilityDay, MINUTE } from '@/domain/rules/facilityTime';

/** Today at the facility, wherever the phone is. */
export function useToday(): Day {
  const [today, setToday] = useState(() => facilityDay(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setToday(facilityDay(Date.now())), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return today;
}

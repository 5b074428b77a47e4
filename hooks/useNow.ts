import { useEffect, useState } from 'react';
import { MINUTE } from '@/domain/rules/facilityTime';
import { useServerClock } from '@/stores/serverClock';

/** The phone's clock, read again every `tick` milliseconds. */
export function usePhoneNow(tick: number = MINUTE): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tick);
    return () => clearInterval(timer);
  }, [tick]);
  return now;
}

/** The time by the server's clock, which sets every deadline: a phone's may be set by hand. */
export function useNow(tick?: number): number {
  return usePhoneNow(tick) + useServerClock((clock) => clock.aheadBy);
}

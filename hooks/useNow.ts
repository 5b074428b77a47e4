import { useEffect, useState } from 'react';
import { MINUTE } from '@/domain/rules/facilityTime';

/** The phone's clock, read again every `tick` milliseconds. */
export function useNow(tick: number = MINUTE): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tick);
    return () => clearInterval(timer);
  }, [tick]);
  return now;
}

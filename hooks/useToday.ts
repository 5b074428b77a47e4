import type { Day } from '@/domain/rules/calendar';
import { facilityDay } from '@/domain/rules/facilityTime';
import { useNow } from './useNow';

/** Today at the facility, wherever the phone is. */
export function useToday(): Day {
  return facilityDay(useNow());
}

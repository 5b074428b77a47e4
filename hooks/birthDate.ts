import { type BirthDateBoxes, readBirthDate } from '@/domain/rules/birthDateBoxes';
import type { Day } from '@/domain/rules/calendar';
import { useToday } from './useToday';

/** Reads a `BirthDateField` for `useForm`: `dob` goes in `toInput`, and `problem` in `check`. */
export function useBirthDateReader(): (boxes: BirthDateBoxes) => { dob: Day; problem?: string } {
  const today = useToday();
  return (boxes) => {
    const reading = readBirthDate(boxes, today);
    return 'dob' in reading ? reading : { dob: '', problem: reading.message };
  };
}

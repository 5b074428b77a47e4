import { type BirthDateBoxes, readBirthDate } from '@/domain/rules/birthDateBoxes';
import type { Day } from '@/domain/rules/calendar';
import { isBlank } from '@/domain/rules/text';
import { useToday } from './useToday';

/** Reads a `BirthDateField` for `useForm`: `dob` goes in `toInput`, and `problem` in `check`. */
export function useBirthDateReader(): (boxes: BirthDateBoxes) => { dob: Day; problem?: string } {
  const today = useToday();
  return (boxes) => {
    const reading = readBirthDate(boxes, today);
    return 'dob' in reading ? reading : { dob: '', problem: reading.message };
  };
}

/** A coach may not know the date yet, so three empty boxes are no date and no problem. */
export function useOptionalBirthDate(): (boxes: BirthDateBoxes) => { dob?: Day; problem?: string } {
  const read = useBirthDateReader();
  return (boxes) => (Object.values(boxes).every(isBlank) ? {} : read(boxes));
}

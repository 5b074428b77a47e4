import type { FieldMessages } from '../contract/failure';
import type { Day } from './calendar';

/** What is wrong between a tournament's dates, by field. */
export function tournamentProblems(
  dates: Record<'startDate' | 'endDate' | 'registrationDeadline', Day>,
): FieldMessages {
  if (dates.endDate < dates.startDate) return { endDate: 'The last day is before the first.' };
  if (dates.registrationDeadline > dates.endDate)
    return { registrationDeadline: 'The deadline is after the last day.' };
  return {};
}

import type { StatusProps } from '@/components/ui/Status';
import type { Tournament } from '@/domain/contract/tournaments';
import { type Day, formatDay } from '@/domain/rules/calendar';
import { endOfFacilityDay, formatInstant } from '@/domain/rules/facilityTime';
import { formatMoney } from '@/domain/rules/money';
import { isPastDeadline } from '@/domain/rules/registration';

export function feeLabel(feeCents: number): string {
  return feeCents === 0 ? 'Free' : formatMoney(feeCents);
}

/** "Fri, Mar 5 at 11:59 pm". */
export function deadlineLabel({ registrationDeadline }: Tournament): string {
  return formatInstant(endOfFacilityDay(registrationDeadline) - 1);
}

export function entryWindow(tournament: Tournament, today: Day): StatusProps {
  if (tournament.status === 'draft') return { kind: 'waiting', icon: 'eye-off', label: 'Draft' };
  if (isPastDeadline(tournament, today))
    return { kind: 'plain', icon: 'lock-closed', label: 'Registration closed' };
  return { kind: 'good', label: `Register by ${formatDay(tournament.registrationDeadline, 'short')}` };
}

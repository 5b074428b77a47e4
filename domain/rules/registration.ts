import type { Blocker } from '../contract/failure';
import { type Day } from './calendar';
import { MINUTE } from './facilityTime';

/** How long an unpaid entry or booking is held, unless it is to be paid at the front desk. */
export const UNPAID_HOLD = 30 * MINUTE;
/** A smaller roster may register, with a warning. */
export const FULL_ROSTER = 5;

export interface CheckedPlayer {
  id: string;
  age: number | null;
  eligible: boolean;
  waiverSigned: boolean;
  /** On another team's live entry in this division. */
  alreadyEntered: boolean;
}

export interface EntryFacts {
  players: readonly CheckedPlayer[];
  owner: { id: string; waiverSigned: boolean };
  waiverPublished: boolean;
  deadlinePassed: boolean;
}

/** The deadline lasts through the end of its day at the facility. */
export function isPastDeadline(tournament: { registrationDeadline: Day }, today: Day): boolean {
  return today > tournament.registrationDeadline;
}

export function canChangeEntryRoster(tournament: { startDate: Day }, today: Day): boolean {
  return today < tournament.startDate;
}

/** Everything that stops an entry, all at once. The phone shows it and the server enforces it. */
export function entryBlockers({ players, owner, waiverPublished, deadlinePassed }: EntryFacts): Blocker[] {
  const blockers: Blocker[] = [];
  if (deadlinePassed) blockers.push({ code: 'deadline_passed' });
  for (const { id: playerId, age, eligible, alreadyEntered } of players) {
    if (!eligible) blockers.push({ code: age === null ? 'no_dob' : 'over_age', playerId });
    if (alreadyEntered) blockers.push({ code: 'already_entered', playerId });
  }
  if (!waiverPublished) return [...blockers, { code: 'no_waiver' }];
  const unsigned = new Set([owner, ...players].filter((one) => !one.waiverSigned).map((one) => one.id));
  for (const playerId of unsigned) blockers.push({ code: 'waiver_unsigned', playerId });
  return blockers;
}

const BLOCKER_REASONS: Record<Blocker['code'], string> = {
  deadline_passed: 'Registration has closed.',
  over_age: 'A player is over age for this division.',
  no_dob: 'A player needs a date of birth.',
  already_entered: 'A player is already on another team in this division.',
  no_waiver: 'The facility has not published its waiver yet.',
  waiver_unsigned: 'A waiver is not signed yet.',
};

export function describeBlockers(blockers: readonly Blocker[]): string {
  return [...new Set(blockers.map(({ code }) => BLOCKER_REASONS[code]))].join(' ');
}

import { type Day, daysAfter, formatDay, yearsAfter } from './calendar';

export const ADULT_AGE = 18;
export const LOGIN_AGE = 13;
export const OLDEST_AGE = 120;

export interface AgeLimit {
  maxAge: number;
  cutoffDate: Day;
}

export interface Eligibility {
  /** Whole years on the cutoff date. */
  age: number | null;
  eligible: boolean;
  reason: string | null;
}

/** Whole years on `day`. A February 29 birthday falls on March 1 in other years. */
export function ageOn(dob: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(dob.slice(0, 4));
  return day.slice(5) < dob.slice(5) ? years - 1 : years;
}

export function isAdult(dob: Day | null, today: Day): boolean {
  return dob !== null && ageOn(dob, today) >= ADULT_AGE;
}

/** Why a real calendar day cannot be a date of birth, or null when it can. */
export function birthDateProblem(dob: Day, today: Day): string | null {
  if (dob > today) return 'That date is in the future.';
  if (ageOn(dob, today) > OLDEST_AGE) return `That is more than ${OLDEST_AGE} years ago.`;
  return null;
}

export function ageLabel(maxAge: number): string {
  return `${maxAge} & under`;
}

export function earliestEligibleDob({ maxAge, cutoffDate }: AgeLimit): Day {
  return daysAfter(yearsAfter(cutoffDate, -(maxAge + 1)), 1);
}

/** "born on or after Sep 1, 2016". */
export function birthRangeLabel(limit: AgeLimit): string {
  return `born on or after ${formatDay(earliestEligibleDob(limit))}`;
}

export function eligibility(dob: Day | null, { maxAge, cutoffDate }: AgeLimit): Eligibility {
  if (dob === null) return { age: null, eligible: false, reason: 'add date of birth' };
  const age = ageOn(dob, cutoffDate);
  const eligible = age <= maxAge;
  return { age, eligible, reason: eligible ? null : `Over age for ${ageLabel(maxAge)}` };
}

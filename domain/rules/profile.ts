import type { Day } from './calendar';
import { isBlank } from './text';

/** In the order they are asked for. */
export const PROFILE_FIELDS = ['dob', 'name', 'phone'] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];

export interface ProfileAnswers {
  dob: Day | null;
  name: string | null;
  phone: string | null;
}

/** The one rule: a profile is complete when this is empty. */
export function missingProfileFields(answers: ProfileAnswers): ProfileField[] {
  return PROFILE_FIELDS.filter((field) => isBlank(answers[field] ?? ''));
}

export function isProfileComplete(answers: ProfileAnswers): boolean {
  return missingProfileFields(answers).length === 0;
}

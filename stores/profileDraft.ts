import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { BirthDateBoxes } from '@/domain/rules/birthDateBoxes';
import type { RequestableRole } from '@/domain/rules/roles';
import { useSignIn } from './signIn';

export interface TypedAnswers {
  dob: BirthDateBoxes;
  name: string;
  phone: string;
  requestedRoles: RequestableRole[];
}

interface ProfileDraft {
  userId: string | null;
  /** Typed on the profile pages and not yet saved. */
  typed: Partial<TypedAnswers>;
  /** After "Not now", the pages do not open by themselves until the next sign-in. */
  dismissed: boolean;
}

const EMPTY: ProfileDraft = { userId: null, typed: {}, dismissed: false };

export const useProfileDraft = create<ProfileDraft>()(
  persist(() => EMPTY, {
    name: 'tipoff.profileDraft',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Keeps what was typed for one answer, or forgets it when given undefined. */
export function keepTyped<Key extends keyof TypedAnswers>(
  key: Key,
  value: TypedAnswers[Key] | undefined,
): void {
  useProfileDraft.setState(({ typed }) => ({ typed: { ...typed, [key]: value } }));
}

// A draft outlives a sign-in that expired, but only for the member who typed it.
useSignIn.subscribe(({ arrival, ended }, before) => {
  if (ended && ended !== 'expired') useProfileDraft.setState(EMPTY);
  if (!arrival || arrival === before.arrival) return;
  useProfileDraft.setState(({ userId, typed }) => ({
    userId: arrival.id,
    typed: userId === arrival.id ? typed : {},
    dismissed: false,
  }));
});

import { notifyManager, useQueryClient } from '@tanstack/react-query';
import type { User } from '@/domain/contract/accounts';
import { MINUTE } from '@/domain/rules/facilityTime';
import type { ProfileField } from '@/domain/rules/profile';
import { hasCoachTools, isStaff } from '@/domain/rules/roles';
import { api } from '@/services/api';
import { ME_KEY } from '@/services/cache';
import { askForProfile, useProfilePrompt } from '@/stores/profilePrompt';
import { beginSignIn, endSignIn, setStaffRefused, useSignIn } from '@/stores/signIn';
import { type Read, useRead, useWrite, type Write } from './query';

export function useMe(): Read<'getMe'> {
  return useRead('me', 'getMe', {}, { staleTime: MINUTE });
}

export function useFacility(): Read<'getFacility'> {
  return useRead('facility', 'getFacility', {}, { staleTime: MINUTE });
}

export function useIsStaff(): boolean {
  const { data: me } = useMe();
  const refused = useSignIn((signIn) => signIn.staffRefused);
  return me !== undefined && isStaff(me) && !refused;
}

export function useHasCoachTools(): boolean {
  const { data: me } = useMe();
  return me !== undefined && hasCoachTools(me);
}

export type ProfileState =
  { status: 'unknown' } | { status: 'complete' | 'incomplete'; me: User; missing: ProfileField[] };

/** Only `incomplete` may show a prompt. A saved "incomplete" may be old news, so it counts as unknown. */
export function useProfileState(): ProfileState {
  const { data: me } = useMe();
  const confirmed = useProfilePrompt((prompt) => prompt.confirmed);
  const justSignedIn = useSignIn((signIn) => signIn.arrival !== null);
  if (!me || !(me.profileComplete || confirmed || justSignedIn)) return { status: 'unknown' };
  return { status: me.profileComplete ? 'complete' : 'incomplete', me, missing: me.missingFields };
}

/** Runs an action, after the missing pages if there are any. "Not now" drops it. */
export function useWithCompleteProfile(): (action: () => void) => void {
  const { status } = useProfileState();
  return (action) => {
    if (status !== 'incomplete') action();
    else void askForProfile().then((completed) => completed && action());
  };
}

function useStoreMe(): (me: User) => Promise<void> {
  const cache = useQueryClient();
  return async (me) => {
    await cache.cancelQueries({ queryKey: ME_KEY });
    cache.setQueryData(ME_KEY, me);
    // Screens hear of it a tick later, and what follows a save must not act on the old profile.
    await new Promise<void>((heard) => notifyManager.schedule(heard));
  };
}

export function useUpdateMe(): Write<'updateMe'> {
  return useWrite('updateMe', ['family', 'teams', 'waivers', 'passes'], useStoreMe());
}

export function useClaimSetup(): Write<'claimSetup'> {
  const storeMe = useStoreMe();
  return useWrite('claimSetup', [], (me) => {
    setStaffRefused(false);
    return storeMe(me);
  });
}

/** Each of the three ways in. */
export function useEnter<Name extends 'signUp' | 'signIn' | 'resetPassword'>(name: Name): Write<Name> {
  return useWrite(name, [], beginSignIn);
}

export function useChangePassword(): Write<'changePassword'> {
  return useWrite('changePassword', []);
}

export function useDeletionPreview(): Read<'previewDeletion'> {
  return useRead('family', 'previewDeletion', {}, { gcTime: 0 });
}

export function useDeleteMe(ending: 'deleted' | 'tooYoung'): Write<'deleteMe'> {
  return useWrite('deleteMe', [], () => {
    // The server also closes the socket, which may already have ended this sign-in as expired.
    endSignIn(ending);
  });
}

export function useAddChild(): Write<'addChild'> {
  return useWrite('addChild', ['me', 'family', 'waivers', 'passes']);
}

/** The phone forgets the sign-in at once, even when the server is out of reach. */
export function signOut(): void {
  api('signOut', {}).catch(() => undefined);
  endSignIn('left');
}

import { useMutation } from '@tanstack/react-query';
import type { Sent } from '@/domain/contract';
import type { Waiver } from '@/domain/contract/waivers';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

export function useCurrentWaiver(): Read<'getCurrentWaiver'> {
  return useRead('waivers', 'getCurrentWaiver', {});
}

export function useSignedWaivers(): PagedRead<Waiver> {
  return usePagedRead('waivers', 'listWaivers', {});
}

export function useSignedWaiver(id: string): Read<'getWaiver'> {
  return useRead('waivers', 'getWaiver', { id });
}

export function usePublishWaiver(): Write<'publishWaiver'> {
  return useWrite('publishWaiver', ['waivers', 'teams', 'registrations']);
}

/** One signature for its `signedForId` and for `otherIds`. Signing twice is harmless, so a retry sends them all. */
export function useSignWaivers(
  otherIds: readonly string[],
): Pick<Write<'signWaiver'>, 'endpoint' | 'mutateAsync' | 'isPending'> {
  const one = useWrite('signWaiver', ['waivers', 'teams', 'registrations']);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async (signature: Sent<'signWaiver'>) => {
      const first = await one.mutateAsync(signature);
      for (const signedForId of otherIds) await one.mutateAsync({ ...signature, signedForId });
      return first;
    },
  });
  return { endpoint: one.endpoint, mutateAsync, isPending };
}

import type { Reel } from '@/domain/contract/reels';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

export function useReels(): PagedRead<Reel> {
  return usePagedRead('reels', 'listReels', {});
}

/** A new link for each play. It is then left alone, since another would start the video again. */
export function useReelToPlay(id: string): Read<'getReel'> {
  return useRead(
    'reels',
    'getReel',
    { id },
    { gcTime: 0, staleTime: ({ state }) => (state.data ? 'static' : 0) },
  );
}

export function useReelWrite<Name extends 'postReel' | 'updateReel' | 'removeReel'>(name: Name): Write<Name> {
  return useWrite(name, ['reels']);
}

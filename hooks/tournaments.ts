import { useEffect } from 'react';
import type { Tournament } from '@/domain/contract/tournaments';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

const CHANGED = ['tournaments', 'teams', 'registrations', 'schedule'] as const;

export function useTournaments(when: 'upcoming' | 'finished' = 'upcoming'): PagedRead<Tournament> {
  const tournaments = usePagedRead('tournaments', 'listTournaments', { when });
  // The division filter and a team's choice of tournament need every upcoming one.
  const { hasMore, isFetching, error, loadMore } = tournaments;
  useEffect(() => {
    if (when === 'upcoming' && hasMore && !isFetching && !error) loadMore();
  }, [when, hasMore, isFetching, error, loadMore]);
  return tournaments;
}

export function useTournament(id: string): Read<'getTournament'> {
  return useRead('tournaments', 'getTournament', { id });
}

export function useCreateTournament(): Write<'createTournament'> {
  return useWrite('createTournament', CHANGED);
}

export function useUpdateTournament(): Write<'updateTournament'> {
  return useWrite('updateTournament', CHANGED);
}

export function useDeleteTournament(): Write<'deleteTournament'> {
  return useWrite('deleteTournament', CHANGED);
}

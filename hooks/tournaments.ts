import type { Tournament } from '@/domain/contract/tournaments';
import { type PagedRead, type Read, usePagedRead, useRead } from './query';

export function useTournaments(when: 'upcoming' | 'finished'): PagedRead<Tournament> {
  return usePagedRead('tournaments', 'listTournaments', { when });
}

export function useTournament(id: string): Read<'getTournament'> {
  return useRead('tournaments', 'getTournament', { id });
}

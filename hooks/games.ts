import type { Named } from '@/domain/contract/fields';
import type { StaffGame } from '@/domain/contract/games';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

export function useGames(divisionId: string): PagedRead<StaffGame> {
  return usePagedRead('games', 'listGames', { divisionId });
}

/** For a form, which must not start from an older copy. */
export function useGame(id: string): Read<'getGame'> {
  return useRead('games', 'getGame', { id }, { gcTime: 0 });
}

export function useGameCounts(tournamentId: string): Read<'countGames'> {
  return useRead('games', 'countGames', { id: tournamentId });
}

export function useRegisteredTeams(divisionId: string): PagedRead<Named> {
  return usePagedRead('registrations', 'listRegisteredTeams', { id: divisionId });
}

export function useGameWrite<Name extends 'createGame' | 'updateGame' | 'deleteGame' | 'postTimes'>(
  name: Name,
): Write<Name> {
  return useWrite(name, ['games', 'schedule']);
}

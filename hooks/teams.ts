import { SearchText } from '@/domain/contract/fields';
import type { FoundPlayer } from '@/domain/contract/players';
import type { Team } from '@/domain/contract/teams';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

const CHANGED = ['teams', 'family', 'registrations'] as const;

export function useTeams(): PagedRead<Team> {
  return usePagedRead('teams', 'listTeams', {});
}

export function useTeam(id: string): Read<'getTeam'> {
  return useRead('teams', 'getTeam', { id });
}

export function useRoster(id: string, divisionId?: string): Read<'getRoster'> {
  return useRead('teams', 'getRoster', { id, divisionId });
}

/** Null until enough has been typed. */
export function usePlayerSearch(search: string): PagedRead<FoundPlayer> | null {
  const enabled = SearchText.safeParse(search).success;
  const found = usePagedRead('people', 'searchPlayers', { search }, { enabled });
  return enabled ? found : null;
}

export function useCreateTeam(): Write<'createTeam'> {
  return useWrite('createTeam', ['teams']);
}

export function useRenameTeam(): Write<'renameTeam'> {
  return useWrite('renameTeam', CHANGED);
}

export function useDeleteTeam(onDeleted: () => void): Write<'deleteTeam'> {
  return useWrite('deleteTeam', CHANGED, onDeleted);
}

export function useAddTeamPlayer(): Write<'addTeamPlayer'> {
  return useWrite('addTeamPlayer', CHANGED);
}

export function useAddTeamPlayerList(): Write<'addTeamPlayerList'> {
  return useWrite('addTeamPlayerList', CHANGED);
}

export function useRemoveTeamPlayer(): Write<'removeTeamPlayer'> {
  return useWrite('removeTeamPlayer', CHANGED);
}

export function useRemindFamily(): Write<'remindFamily'> {
  return useWrite('remindFamily', []);
}

export function useRemindEveryone(): Write<'remindEveryone'> {
  return useWrite('remindEveryone', []);
}

import type { RegistrationSummary, StaffEntry } from '@/domain/contract/registrations';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

const CHANGED = ['registrations', 'teams', 'payments', 'schedule'] as const;

export function useTeamEntries(teamId: string): PagedRead<RegistrationSummary> {
  return usePagedRead('registrations', 'listRegistrations', { teamId });
}

export function useEntry(id: string): Read<'getRegistration'> {
  return useRead('registrations', 'getRegistration', { id });
}

export function useRegister(): Write<'register'> {
  return useWrite('register', CHANGED);
}

export function useAddEntryPlayer(): Write<'addEntryPlayer'> {
  return useWrite('addEntryPlayer', CHANGED);
}

export function useRemoveEntryPlayer(): Write<'removeEntryPlayer'> {
  return useWrite('removeEntryPlayer', CHANGED);
}

export function useWithdrawEntry(): Write<'withdrawEntry'> {
  return useWrite('withdrawEntry', CHANGED);
}

export function useDivisionEntries(id: string): PagedRead<StaffEntry> {
  return usePagedRead('registrations', 'listDivisionEntries', { id });
}

export function useCancelEntry(): Write<'cancelEntry'> {
  return useWrite('cancelEntry', CHANGED);
}

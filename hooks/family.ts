import { useQuery } from '@tanstack/react-query';
import type { InvitePreview } from '@/domain/contract/invites';
import { api } from '@/services/api';
import { type Read, useRead, useWrite, type Write } from './query';

export function useFamily(): Read<'getFamily'> {
  return useRead('family', 'getFamily', {});
}

export function useUpdatePlayer(): Write<'updatePlayer'> {
  return useWrite('updatePlayer', ['me', 'family', 'people', 'teams', 'registrations', 'waivers', 'passes']);
}

export function useRemoveGuardian(): Write<'removeGuardian'> {
  return useWrite('removeGuardian', ['me', 'family', 'people', 'waivers']);
}

export function useLeaveTeam(): Write<'leaveTeam'> {
  return useWrite('leaveTeam', ['family', 'teams', 'registrations', 'schedule']);
}

export function useAllowTeam(): Write<'allowTeam'> {
  return useWrite('allowTeam', ['family']);
}

/** Read once: accepting uses the code up, and the screen must not call it used on its way out. */
export function useInvitePreview(code: string): Read<'previewInvite'> {
  const queryFn = (): Promise<InvitePreview> => api('previewInvite', { code });
  return useQuery({ queryKey: ['invite', code], queryFn, staleTime: Infinity, gcTime: 0 });
}

export function useAcceptInvite(): Write<'acceptInvite'> {
  return useWrite('acceptInvite', ['me', 'family', 'waivers', 'teams', 'passes', 'schedule']);
}

export function useFamilyInvite(): Write<'createInvite'> {
  return useWrite('createInvite', []);
}

import { useQuery } from '@tanstack/react-query';
import type { InvitePreview } from '@/domain/contract/invites';
import { api } from '@/services/api';
import { type Read, useWrite, type Write } from './query';

export function useCreateInvite(): Write<'createInvite'> {
  return useWrite('createInvite', ['teams']);
}

/** Read once: accepting uses the code up, and the screen must not call it used on its way out. */
export function useInvitePreview(code: string): Read<'previewInvite'> {
  const queryFn = (): Promise<InvitePreview> => api('previewInvite', { code });
  return useQuery({ queryKey: ['invite', code], queryFn, staleTime: Infinity, gcTime: 0 });
}

export function useAcceptInvite(): Write<'acceptInvite'> {
  return useWrite('acceptInvite', ['me', 'family', 'teams', 'waivers', 'passes', 'schedule']);
}

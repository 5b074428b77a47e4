import { type Read, useRead, useWrite, type Write } from './query';

export function useCreateInvite(): Write<'createInvite'> {
  return useWrite('createInvite', []);
}

export function useInvitePreview(code: string): Read<'previewInvite'> {
  return useRead('family', 'previewInvite', { code });
}

export function useAcceptInvite(): Write<'acceptInvite'> {
  return useWrite('acceptInvite', ['me', 'family', 'teams', 'waivers', 'passes', 'schedule']);
}

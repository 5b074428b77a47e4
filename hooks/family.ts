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

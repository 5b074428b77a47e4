import { useWrite, type Write } from './query';

export function useUpdateFacility(): Write<'updateFacility'> {
  return useWrite('updateFacility', ['facility']);
}

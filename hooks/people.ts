import type { User } from '@/domain/contract/accounts';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

/** Without a search, the newest people. */
export function usePeople(search: string | undefined): PagedRead<User> {
  return usePagedRead('people', 'findPeople', { search });
}

export function usePerson(id: string): Read<'getPerson'> {
  return useRead('people', 'getPerson', { id });
}

export function useSetRoles(): Write<'setRoles'> {
  return useWrite('setRoles', ['people', 'me']);
}

export function useIssueResetCode(): Write<'issueResetCode'> {
  return useWrite('issueResetCode', []);
}

export function useCoachRequests(): PagedRead<User> {
  return usePagedRead('people', 'listCoachRequests', {});
}

export function useAnswerCoachRequest(): Write<'answerCoachRequest'> {
  return useWrite('answerCoachRequest', ['people', 'me']);
}

import type { Input } from '@/domain/contract';
import type { CourtRequest } from '@/domain/contract/courtRequests';
import { type PagedRead, usePagedRead, useWrite, type Write } from './query';

export function useCourtRequests(show: Input<'listCourtRequests'>['show']): PagedRead<CourtRequest> {
  return usePagedRead('courtRequests', 'listCourtRequests', { show });
}

export function useRequestCourt(): Write<'requestCourt'> {
  return useWrite('requestCourt', ['courtRequests']);
}

export function useWithdrawCourtRequest(): Write<'withdrawCourtRequest'> {
  return useWrite('withdrawCourtRequest', ['courtRequests']);
}

export function useAnswerCourtRequest(): Write<'answerCourtRequest'> {
  return useWrite('answerCourtRequest', ['courtRequests']);
}

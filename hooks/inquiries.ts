import type { Input } from '@/domain/contract';
import type { Inquiry } from '@/domain/contract/inquiries';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

export function useInquiries(show: Input<'listInquiries'>['show']): PagedRead<Inquiry> {
  return usePagedRead('inquiries', 'listInquiries', { show });
}

export function useInquiry(id: string): Read<'getInquiry'> {
  return useRead('inquiries', 'getInquiry', { id });
}

export function useStartInquiry(): Write<'startInquiry'> {
  return useWrite('startInquiry', ['inquiries']);
}

export function useAddInquiryMessage(): Write<'addInquiryMessage'> {
  return useWrite('addInquiryMessage', ['inquiries']);
}

export function useCloseInquiry(): Write<'closeInquiry'> {
  return useWrite('closeInquiry', ['inquiries']);
}

import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DeskPayment, ItemType, OwnPayment, PaymentOutcome } from '@/domain/contract/payments';
import type { ApiError } from '@/services/ApiError';
import { refreshTopics } from '@/services/cache';
import { pay, type WayToPay } from '@/services/pay';
import { type PagedRead, usePagedRead, useWrite, type Write } from './query';

export interface Charge {
  itemType: ItemType;
  itemId: string;
  way: WayToPay;
}

export function usePayments(): PagedRead<OwnPayment> {
  return usePagedRead('payments', 'listPayments', {});
}

export function usePay(): UseMutationResult<PaymentOutcome, ApiError, Charge> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: ({ itemType, itemId, way }: Charge) => pay(itemType, itemId, way),
    onSettled: () =>
      void refreshTopics(cache, ['payments', 'registrations', 'bookings', 'teams', 'schedule']),
  });
}

export type DeskView = 'pending' | 'refund_due' | 'all';

export function useDeskPayments(show: DeskView): PagedRead<DeskPayment> {
  return usePagedRead('payments', 'listDeskPayments', { show });
}

export function useDeskPaymentChange<Name extends 'confirmPayment' | 'voidPayment' | 'refundPayment'>(
  name: Name,
): Write<Name> {
  return useWrite(name, ['payments', 'registrations', 'bookings']);
}

/** Fetches an item again as its hold runs out, which is sooner than the server's scheduler would tell of it. */
export function useRefreshWhenOverdue(overdue: boolean): void {
  const cache = useQueryClient();
  useEffect(() => {
    if (overdue) void refreshTopics(cache, ['registrations', 'bookings']);
  }, [cache, overdue]);
}

import type { ItemType, PaymentOutcome } from '@/domain/contract/payments';
import { api } from './api';

/** The front desk, or the sandbox card that gives this outcome. */
export type WayToPay = 'desk' | PaymentOutcome;

/** Only the server's answer decides. Asking again, as after a timeout, finds a pending or paid payment. */
export async function pay(
  itemType: ItemType,
  itemId: string,
  way: WayToPay = 'desk',
): Promise<PaymentOutcome> {
  const method = way === 'desk' ? { method: way } : { method: 'sandbox' as const, sandboxResult: way };
  const { status } = await api('pay', { itemType, itemId, ...method });
  return status === 'refunded' ? 'failed' : status;
}

import type { ItemType } from '../../domain/contract/payments';
import { entryPayable } from './entryPayable';
import type { Payable } from './payable';
import { notFound } from './refusal';

export const PAYABLES: Partial<Record<ItemType, Payable>> = { registration: entryPayable };

export function payableFor(itemType: ItemType): Payable {
  const payable = PAYABLES[itemType];
  if (!payable) throw notFound('item');
  return payable;
}

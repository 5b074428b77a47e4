import type { ItemType } from '../../domain/contract/payments';
import { bookingPayable } from './bookingPayable';
import { entryPayable } from './entryPayable';
import type { Payable } from './payable';

export const PAYABLES: Record<ItemType, Payable> = { registration: entryPayable, booking: bookingPayable };

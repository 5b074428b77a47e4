import type { paymentEndpoints } from '../../domain/contract/payments';
import { confirmPayment, listDeskPayments, refundPayment, voidPayment } from '../actions/deskPayments';
import { getPayment, listPayments, pay } from '../actions/payments';
import { type Handlers, reads, writes } from './handlers';

export const paymentRoutes: Handlers<typeof paymentEndpoints> = {
  listDeskPayments: reads(listDeskPayments),
  confirmPayment: writes(confirmPayment),
  voidPayment: writes(voidPayment),
  refundPayment: writes(refundPayment),
  listPayments: reads(listPayments),
  getPayment: reads(getPayment),
  pay: ({ services, caller }, input) => pay(services, caller, input),
};

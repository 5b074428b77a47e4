import type { PaymentMethod, PaymentOutcome } from '../../domain/contract/payments';
import type { Settings } from '../config/settings';

export interface Charge {
  paymentId: string;
  amountCents: number;
  sandboxResult?: PaymentOutcome;
}

export interface PaymentProvider {
  /** Called outside any transaction, once for each payment. */
  charge: (charge: Charge) => Promise<{ outcome: PaymentOutcome; providerRef: string }>;
}

export type PaymentProviders = Partial<Record<PaymentMethod, PaymentProvider>>;

/** Pending until staff record the money. */
const desk: PaymentProvider = {
  charge: async ({ paymentId }) => ({ outcome: 'pending', providerRef: `desk_${paymentId}` }),
};

const sandbox: PaymentProvider = {
  charge: async ({ paymentId, sandboxResult = 'paid' }) => ({
    outcome: sandboxResult,
    providerRef: `test_${paymentId}`,
  }),
};

export function paymentProviders({ payments }: Settings): PaymentProviders {
  return payments === 'sandbox' ? { desk, sandbox } : { desk };
}

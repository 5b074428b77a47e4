import type { StatusProps } from '@/components/ui/Status';
import type { Registration } from '@/domain/contract/registrations';

export const ENTRY_STATES: Record<Registration['status'], Required<StatusProps>> = {
  pending_payment: { kind: 'waiting', icon: 'time', label: 'Pending payment' },
  registered: { kind: 'good', icon: 'checkmark-circle', label: 'Registered' },
  failed: { kind: 'bad', icon: 'alert-circle', label: 'Failed' },
  cancelled: { kind: 'plain', icon: 'close-circle', label: 'Cancelled' },
};

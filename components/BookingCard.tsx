import type { ReactElement, ReactNode } from 'react';
import type { Booking } from '@/domain/contract/bookings';
import { BOOKING_NAMES, type BookingStatus } from '@/domain/rules/booking';
import { facilityDay } from '@/domain/rules/facilityTime';
import { formatSpan } from '@/domain/rules/timeSpan';
import { PaymentState } from './PaymentState';
import { DateCard } from './ui/DateCard';
import { Row } from './ui/Row';
import { Status, type StatusProps } from './ui/Status';

const STATUSES: Record<BookingStatus, StatusProps> = {
  requested: { kind: 'waiting', label: 'Requested' },
  confirmed: { kind: 'good', label: 'Confirmed' },
  declined: { kind: 'bad', label: 'Declined' },
  cancelled: { kind: 'plain', label: 'Cancelled' },
};

export function bookingStatus({ status, cancelReason }: Booking): StatusProps {
  return status === 'cancelled' && cancelReason === 'expired'
    ? { kind: 'plain', label: 'Expired' }
    : STATUSES[status];
}

interface Props {
  booking: Booking;
  onPress?: () => void;
  children?: ReactNode;
}

export function BookingCard({ booking, onPress, children }: Props): ReactElement {
  const { type, forName, slotStart, slotEnd, payment, expiresAt } = booking;
  return (
    <DateCard
      day={facilityDay(slotStart)}
      title={`${BOOKING_NAMES[type]} for ${forName}`}
      line={formatSpan(slotStart, slotEnd)}
      onPress={onPress}
    >
      <Row>
        <Status {...bookingStatus(booking)} />
        {payment && <PaymentState payment={payment} />}
        {!payment && expiresAt !== null && <Status kind="waiting" label="Not paid" />}
      </Row>
      {children}
    </DateCard>
  );
}

import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { bookingStatus } from '@/components/BookingCard';
import { HoldCountdown } from '@/components/HoldCountdown';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { PaymentState } from '@/components/PaymentState';
import { PaySheet } from '@/components/PaySheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { Booking } from '@/domain/contract/bookings';
import { BOOKING_NAMES, canCancelBooking, describeBooking } from '@/domain/rules/booking';
import { formatDay } from '@/domain/rules/calendar';
import { facilityDay } from '@/domain/rules/facilityTime';
import { formatMoney } from '@/domain/rules/money';
import { formatTimes } from '@/domain/rules/timeSpan';
import { useMe } from '@/hooks/account';
import { useBooking, useCancelBooking } from '@/hooks/bookings';
import { useNow } from '@/hooks/useNow';

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  const booking = query.data;
  return (
    <Page
      title={booking ? BOOKING_NAMES[booking.type] : 'Booking'}
      line={booking && `For ${booking.forName}`}
      ghost="Book"
    >
      <Loaded query={query}>{(loaded) => <Details booking={loaded} />}</Loaded>
    </Page>
  );
}

function explanation({ status, cancelReason, expiresAt }: Booking): string | null {
  if (status === 'requested' && expiresAt === null)
    return 'The slot is held. We will tell you when staff confirm it.';
  if (cancelReason === 'expired') return 'It was not paid in time, so the slot was released.';
  return cancelReason && cancelReason !== 'withdrawn' ? `Staff: ${cancelReason}` : null;
}

function Details({ booking }: { booking: Booking }): ReactElement {
  const { userId, userName, slotStart, slotEnd, priceCents, notes, payment, expiresAt } = booking;
  const mine = useMe().data?.id === userId;
  const now = useNow();
  return (
    <>
      <Notice kind="info" message={explanation(booking)} />
      <Stack gap="none">
        <DetailRow label="Status" value={<Status {...bookingStatus(booking)} />} />
        <DetailRow label="Date" value={formatDay(facilityDay(slotStart), 'weekday')} />
        <DetailRow label="Time" value={formatTimes(slotStart, slotEnd)} />
        {mine ? (
          <DetailRow
            label="Price"
            value={payment ? <PaymentState payment={payment} /> : formatMoney(priceCents)}
          />
        ) : (
          <DetailRow label="Booked by" value={userName} />
        )}
      </Stack>
      {notes ? (
        <Stack gap="xs">
          <SectionTitle title="Notes" />
          <Text selectable>{notes}</Text>
        </Stack>
      ) : null}
      {mine && expiresAt !== null && <Unpaid booking={booking} expiresAt={expiresAt} />}
      {mine && canCancelBooking(booking, now) && <CancelButton booking={booking} />}
    </>
  );
}

/** Paying is the last step of booking, so the sheet is open until a first attempt is made. */
function Unpaid({ booking, expiresAt }: { booking: Booking; expiresAt: number }): ReactElement {
  const { id, priceCents, payment } = booking;
  const [paying, setPaying] = useState(payment === null);
  const item = {
    itemType: 'booking' as const,
    itemId: id,
    itemLabel: describeBooking(booking),
    amountCents: priceCents,
  };
  return (
    <>
      <HoldCountdown expiresAt={expiresAt} />
      {payment?.status !== 'pending' && (
        <Button label={`Pay ${formatMoney(priceCents)}`} onPress={() => setPaying(true)} />
      )}
      {paying && <PaySheet item={item} onClose={() => setPaying(false)} />}
    </>
  );
}

function CancelButton({ booking: { id, payment } }: { booking: Booking }): ReactElement {
  const [asking, setAsking] = useState(false);
  const cancel = useCancelBooking();
  const refund =
    payment?.status === 'paid' ? ` We will owe you a refund of ${formatMoney(payment.amountCents)}.` : '';
  return (
    <>
      <Button label="Cancel booking" variant="pale" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title="Cancel this booking?"
        message={`Someone else can then take the slot.${refund}`}
        confirmLabel="Cancel booking"
        busyLabel="Cancelling"
        cancelLabel="Keep it"
        busy={cancel.isPending}
        error={cancel.error?.message}
        onConfirm={() => cancel.mutate({ id }, { onSuccess: () => setAsking(false) })}
      />
    </>
  );
}

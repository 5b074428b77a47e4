import type { ReactElement } from 'react';
import { BookingCard } from '@/components/BookingCard';
import { CourtRequestCard } from '@/components/CourtRequestCard';
import { MessageField } from '@/components/MessageField';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import type { User } from '@/domain/contract/accounts';
import type { Booking } from '@/domain/contract/bookings';
import type { CourtRequest } from '@/domain/contract/courtRequests';
import { formatMoney } from '@/domain/rules/money';
import { formatSpan } from '@/domain/rules/timeSpan';
import { useAnswerBooking } from '@/hooks/bookings';
import { useAnswerCourtRequest } from '@/hooks/courtRequests';
import { useAnswerCoachRequest } from '@/hooks/people';
import { useForm } from '@/hooks/useForm';
import { AnswerButtons } from './AnswerButtons';

const NOTE = { label: 'Note', hint: 'Optional. It goes to the member with your answer.' };

export function CourtAnswerCard({ request }: { request: CourtRequest }): ReactElement {
  const { id, userName, court, startAt, endAt, status } = request;
  const form = useForm(useAnswerCourtRequest(), { id, approved: true, court: court ?? '', reason: '' });
  return (
    <CourtRequestCard request={request} lead={<Text variant="smallStrong">From {userName}</Text>}>
      <AnswerButtons
        about={`${userName}, ${formatSpan(startAt, endAt)}`}
        alreadyApproved={status === 'approved'}
        form={form}
      >
        {form.values.approved && (
          <Field
            label="Court"
            hint="Name one, so that it cannot be given out twice."
            {...form.field('court')}
          />
        )}
        <MessageField {...NOTE} {...form.field('reason')} />
      </AnswerButtons>
    </CourtRequestCard>
  );
}

export function BookingAnswerCard({ booking }: { booking: Booking }): ReactElement {
  const { id, userName, slotStart, slotEnd, notes, status, payment } = booking;
  const form = useForm(useAnswerBooking(), { id, approved: true, reason: '' });
  return (
    <BookingCard booking={booking}>
      {booking.userId !== booking.forUserId && <Text variant="smallStrong">From {userName}</Text>}
      {notes ? (
        <Text variant="small" selectable>
          {notes}
        </Text>
      ) : null}
      <AnswerButtons
        about={`${userName}, ${formatSpan(slotStart, slotEnd)}`}
        alreadyApproved={status === 'confirmed'}
        form={form}
      >
        {!form.values.approved && payment?.status === 'paid' && (
          <Notice kind="waiting" message={`A refund of ${formatMoney(payment.amountCents)} will be due.`} />
        )}
        <MessageField {...NOTE} {...form.field('reason')} />
      </AnswerButtons>
    </BookingCard>
  );
}

export function CoachAnswerCard({ member: { id, name, email } }: { member: User }): ReactElement {
  const who = name ?? email ?? '';
  const form = useForm(
    useAnswerCoachRequest(),
    { approved: true },
    { toInput: ({ approved }) => ({ id, granted: approved }) },
  );
  return (
    <PersonRow name={who} detail={email ?? undefined}>
      <AnswerButtons about={`${who} as a coach`} form={form}>
        <Text variant="small" tone="quiet">
          Coaches can search all players, children included, and request courts.
        </Text>
      </AnswerButtons>
    </PersonRow>
  );
}

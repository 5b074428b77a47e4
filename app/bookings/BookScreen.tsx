import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { BookingTypeChips } from '@/components/BookingTypeChips';
import { DiscardGuard } from '@/components/DiscardGuard';
import { MessageField } from '@/components/MessageField';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { type BookingType, SLOT_TAKEN } from '@/domain/rules/booking';
import { formatMoney } from '@/domain/rules/money';
import { useBook, useSlots } from '@/hooks/bookings';
import { useFamily } from '@/hooks/family';
import { useForm } from '@/hooks/useForm';
import { SlotPicker } from './SlotPicker';

export function BookScreen({ navigation }: ScreenProps<'Book'>): ReactElement {
  const [type, setType] = useState<BookingType>('training');
  const slots = useSlots({ type, show: 'free' });
  const { data: family } = useFamily();
  const people = family?.children.length ? [...family.children, family.me] : [];
  const book = useBook();
  const form = useForm(
    book,
    { slotId: '', forUserId: '', notes: '' },
    {
      toInput: (values) => ({ ...values, forUserId: values.forUserId || undefined }),
      check: ({ slotId, forUserId }) => ({
        slotId: slotId ? undefined : 'Choose a slot.',
        forUserId: people.length > 0 && !forUserId ? 'Choose whom it is for.' : undefined,
      }),
      onSaved: ({ id }) => navigation.replace('Booking', { bookingId: id }),
    },
  );
  const { slotId, forUserId } = form.values;
  const slot = slots.items.find(({ id }) => id === slotId);
  // The list is live, so the chosen slot can go while the notes are being written.
  const lost = slotId !== '' && !slot && !book.isPending && !book.isSuccess;

  return (
    <Page
      title="Book a slot"
      line="Times are Phoenix time."
      ghost="Book"
      footer={
        <Stack>
          <Notice kind="error" message={form.message ?? (lost ? SLOT_TAKEN : null)} />
          <Button
            label={slot?.priceCents ? `Book for ${formatMoney(slot.priceCents)}` : 'Book'}
            busyLabel="Booking"
            busy={form.busy}
            disabled={slots.data?.length === 0}
            onPress={form.submit}
          />
        </Stack>
      }
    >
      <BookingTypeChips
        value={type}
        onChange={(chosen) => {
          setType(chosen);
          form.set('slotId', '');
        }}
      />
      <SlotPicker
        slots={slots}
        value={slotId}
        onChange={(id) => form.set('slotId', id)}
        error={form.errors.slotId}
      />
      {people.length > 0 && (
        <ChipRow
          label="Whom it is for"
          showLabel
          options={people.map(({ id, name }) => ({ value: id, label: name }))}
          value={forUserId}
          onChange={(id) => form.set('forUserId', id)}
          error={form.errors.forUserId}
        />
      )}
      <MessageField
        label="Notes"
        hint="Optional. What to work on, or whom to film."
        {...form.field('notes')}
      />
      <DiscardGuard unsaved={form.unsaved && form.values.notes !== ''} />
    </Page>
  );
}

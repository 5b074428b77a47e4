import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { BookingTypeChips } from '@/components/BookingTypeChips';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Page } from '@/components/Page';
import { missingSpanParts, pickedSpan, SpanFields } from '@/components/SpanFields';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { contract, type Sent } from '@/domain/contract';
import { type BookingType, slotRun } from '@/domain/rules/booking';
import { formatTime } from '@/domain/rules/facilityTime';
import { formatMoney, readDollars } from '@/domain/rules/money';
import { countOf, plainCharacters } from '@/domain/rules/text';
import { usePublishSlots } from '@/hooks/bookings';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';

const SPAN = ['slotStart', 'slotEnd'] as const;

type Values = { type: BookingType } & Record<
  'date' | 'slotStart' | 'slotEnd' | 'minutes' | 'priceCents',
  string
>;

function toInput(values: Values): Sent<'publishSlotRun'> {
  const { start, end } = pickedSpan(values, SPAN);
  return {
    type: values.type,
    slotStart: start,
    slotEnd: end,
    minutes: Number(plainCharacters(values.minutes)),
    priceCents: readDollars(values.priceCents) ?? NaN,
  };
}

function preview(values: Values): string | null {
  const { data: run } = contract.publishSlotRun.input.safeParse(toInput(values));
  if (!run) return null;
  const starts = slotRun({ start: run.slotStart, end: run.slotEnd }, run.minutes).map(({ start }) =>
    formatTime(start),
  );
  return `${countOf(starts.length, 'slot')} at ${formatMoney(run.priceCents)}: ${starts.join(', ')}`;
}

export default function PublishSlotsScreen({
  navigation,
  route,
}: ScreenProps<'StaffPublishSlots'>): ReactElement {
  const type = route.params?.type ?? 'training';
  const initial: Values = {
    type,
    date: useToday(),
    slotStart: '',
    slotEnd: '',
    minutes: '60',
    priceCents: '',
  };
  const form = useForm(usePublishSlots(), initial, {
    toInput,
    check: (values) => missingSpanParts(values, SPAN),
    onSaved: ({ items }) => navigation.popTo('StaffSlots', { type: items[0]?.type }),
  });

  return (
    <Page
      title="Publish slots"
      line="A day’s run, back to back."
      ghost="Slots"
      footer={
        <Stack>
          <Notice kind="error" message={form.message} />
          <Button label="Publish" busyLabel="Publishing" busy={form.busy} onPress={form.submit} />
        </Stack>
      }
    >
      <BookingTypeChips value={form.values.type} onChange={(chosen) => form.set('type', chosen)} />
      <SpanFields form={form} names={SPAN} />
      <Row wrap={false} align="flex-start">
        <Stack grow>
          <Field label="Minutes per slot" inputMode="numeric" {...form.field('minutes')} />
        </Stack>
        <Stack grow>
          <Field
            label="Price per slot"
            hint="In dollars. 0 is free."
            inputMode="decimal"
            {...form.field('priceCents')}
          />
        </Stack>
      </Row>
      <Notice kind="info" message={preview(form.values)} />
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
}

import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { BookingTypeChips } from '@/components/BookingTypeChips';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateCard } from '@/components/ui/DateCard';
import { Row } from '@/components/ui/Row';
import { Status } from '@/components/ui/Status';
import { TextButton } from '@/components/ui/TextButton';
import type { Slot } from '@/domain/contract/slots';
import { formatDay } from '@/domain/rules/calendar';
import { facilityDay } from '@/domain/rules/facilityTime';
import { formatMoney } from '@/domain/rules/money';
import { formatSpan, formatTimes } from '@/domain/rules/timeSpan';
import { useRemoveSlot, useSlots } from '@/hooks/bookings';

export default function SlotsScreen({ navigation, route }: ScreenProps<'StaffSlots'>): ReactElement {
  const type = route.params?.type ?? 'training';
  return (
    <PagedList
      title="Slots"
      line="The times that members can book."
      ghost="Slots"
      query={useSlots({ type })}
      keyOf={({ id }) => id}
      renderItem={(slot) => <SlotCard slot={slot} />}
      empty={{
        icon: 'stopwatch-outline',
        title: 'No slots to come',
        line: 'Publish some, and members can book.',
      }}
      footer={
        <Button label="Publish slots" onPress={() => navigation.navigate('StaffPublishSlots', { type })} />
      }
    >
      <BookingTypeChips value={type} onChange={(chosen) => navigation.setParams({ type: chosen })} />
    </PagedList>
  );
}

function SlotCard({ slot: { id, slotStart, slotEnd, priceCents, taken } }: { slot: Slot }): ReactElement {
  const [asking, setAsking] = useState(false);
  const remove = useRemoveSlot();
  const day = facilityDay(slotStart);
  const when = formatSpan(slotStart, slotEnd);
  return (
    <DateCard
      day={day}
      title={formatTimes(slotStart, slotEnd)}
      line={`${formatDay(day, 'weekday')} · ${formatMoney(priceCents)}`}
    >
      <Row justify="space-between">
        <Status kind={taken ? 'good' : 'plain'} label={taken ? 'Booked' : 'Open'} />
        {!taken && (
          <TextButton label="Remove" accessibilityLabel={`Remove ${when}`} onPress={() => setAsking(true)} />
        )}
      </Row>
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title="Remove this slot?"
        message={when}
        confirmLabel="Remove"
        busyLabel="Removing"
        busy={remove.isPending}
        error={remove.error?.message}
        onConfirm={() => remove.mutate({ id }, { onSuccess: () => setAsking(false) })}
      />
    </DateCard>
  );
}

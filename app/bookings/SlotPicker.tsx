import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/Loaded';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import type { Slot } from '@/domain/contract/slots';
import { type Day, formatDay } from '@/domain/rules/calendar';
import { facilityDay } from '@/domain/rules/facilityTime';
import { formatMoney } from '@/domain/rules/money';
import { formatTimes } from '@/domain/rules/timeSpan';
import type { PagedRead } from '@/hooks/query';

interface Props {
  slots: PagedRead<Slot>;
  value: string;
  onChange: (slotId: string) => void;
  error?: string;
}

const dayOf = (slot: Slot): Day => facilityDay(slot.slotStart);

/** The days that have a free slot, then that day's slots. */
export function SlotPicker({ slots, value, onChange, error }: Props): ReactElement {
  const [pickedDay, setPickedDay] = useState<Day>('');
  const loadedDays = [...new Set(slots.items.map(dayOf))];
  // A page may end partway through its last day.
  const days = slots.hasMore && loadedDays.length > 1 ? loadedDays.slice(0, -1) : loadedDays;
  const day = days.includes(pickedDay) ? pickedDay : days[0];

  return (
    <Loaded query={slots}>
      {(free) =>
        free.length === 0 ? (
          <EmptyState title="No free slots" line="Staff publish new times here. Check again soon." />
        ) : (
          <>
            <ChipRow
              label="Date"
              showLabel
              options={days.map((one) => ({ value: one, label: formatDay(one, 'shortWeekday') }))}
              value={day}
              onChange={(one) => {
                setPickedDay(one);
                onChange('');
              }}
            />
            {slots.hasMore && (
              <Row>
                <TextButton label="Later dates" busy={slots.loadingMore} onPress={slots.loadMore} />
              </Row>
            )}
            <ChipRow
              label="Slot"
              showLabel
              options={free
                .filter((slot) => dayOf(slot) === day)
                .map(({ id, slotStart, slotEnd, priceCents }) => ({
                  value: id,
                  label: `${formatTimes(slotStart, slotEnd)} · ${formatMoney(priceCents)}`,
                }))}
              value={value}
              onChange={(slotId) => {
                setPickedDay(day ?? '');
                onChange(slotId);
              }}
              error={error}
            />
          </>
        )
      }
    </Loaded>
  );
}

import { type ReactElement, useState } from 'react';
import type { RequestKind } from '@/app/navigation/routes/bookings';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { ChipRow } from '@/components/ui/ChipRow';
import { Stack } from '@/components/ui/Stack';
import { useBookingRequests } from '@/hooks/bookings';
import { useCourtRequests } from '@/hooks/courtRequests';
import { useCoachRequests } from '@/hooks/people';
import type { PagedRead } from '@/hooks/query';
import { BookingAnswerCard, CoachAnswerCard, CourtAnswerCard } from './requestCards';

const VIEWS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
] as const;

const EMPTY = {
  waiting: { title: 'Nothing is waiting', line: 'New requests appear here as they come.' },
  approved: { title: 'Nothing approved to come', line: 'Approved requests stay here until they are over.' },
};

function counted(label: string, { items, hasMore }: PagedRead<unknown>): string {
  return items.length === 0 ? label : `${label} (${items.length}${hasMore ? '+' : ''})`;
}

export default function RequestsScreen({ navigation, route }: ScreenProps<'StaffRequests'>): ReactElement {
  const kind = route.params?.kind ?? 'courts';
  const [view, setView] = useState<keyof typeof EMPTY>('waiting');
  const courts = useCourtRequests(view);
  const bookings = useBookingRequests(view);
  const coaches = useCoachRequests();
  const kinds: { value: RequestKind; label: string }[] = [
    { value: 'courts', label: counted('Courts', useCourtRequests('waiting')) },
    { value: 'bookings', label: counted('Bookings', useBookingRequests('waiting')) },
    { value: 'coaches', label: counted('Coaches', coaches) },
  ];

  const page = {
    title: 'Requests',
    line: 'The member is told your answer.',
    ghost: 'Asks',
    keyOf: ({ id }: { id: string }) => id,
    empty: { icon: 'file-tray-outline' as const, ...EMPTY[kind === 'coaches' ? 'waiting' : view] },
    children: (
      <Stack gap="none">
        <ChipRow
          label="Kind"
          options={kinds}
          value={kind}
          onChange={(chosen) => navigation.setParams({ kind: chosen })}
        />
        {kind !== 'coaches' && <ChipRow label="Show" options={VIEWS} value={view} onChange={setView} />}
      </Stack>
    ),
  };

  if (kind === 'coaches')
    return (
      <PagedList {...page} query={coaches} renderItem={(member) => <CoachAnswerCard member={member} />} />
    );
  if (kind === 'bookings')
    return (
      <PagedList
        {...page}
        query={bookings}
        renderItem={(booking) => <BookingAnswerCard booking={booking} />}
      />
    );
  return (
    <PagedList {...page} query={courts} renderItem={(request) => <CourtAnswerCard request={request} />} />
  );
}

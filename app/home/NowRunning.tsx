import type { ReactElement } from 'react';
import { EventCard } from '@/app/schedule/EventCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { useSchedule } from '@/hooks/schedule';

/** It reads the whole schedule, which is then on the phone for offline before its tab is ever opened. */
export function NowRunning(): ReactElement | null {
  const [firstDay] = useSchedule().items;
  const running = firstDay?.events.filter(({ status }) => status === 'running') ?? [];
  if (running.length === 0) return null;
  return (
    <Stack>
      <SectionTitle title="Now running" />
      {running.map((event) => (
        <EventCard key={event.id} event={event} />
      ))}
    </Stack>
  );
}

import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/space';
import type { ScheduleDay, ScheduleEvent, ScheduleGame } from '@/domain/contract/schedule';
import { type Day, daysAfter, formatDay } from '@/domain/rules/calendar';
import { useIsStaff } from '@/hooks/account';
import { useSchedule } from '@/hooks/schedule';
import { useToday } from '@/hooks/useToday';
import { EventCard } from './EventCard';
import { GameRow } from './GameRow';

const PAST_DAYS = 30;
const PERIODS = [
  { value: false, label: 'From today' },
  { value: true, label: `From ${PAST_DAYS} days ago` },
];

type Line = { key: string } & ({ date: Day } | { event: ScheduleEvent } | { game: ScheduleGame });

// One line each, so that a day of 300 games is still drawn only as far as it is in view.
function linesOf({ date, events, games }: ScheduleDay): Line[] {
  return [
    { key: date, date },
    ...events.map((event) => ({ key: `${date} ${event.id}`, event })),
    ...games.map((game) => ({ key: game.id, game })),
  ];
}

function renderLine(line: Line, index: number): ReactElement {
  if ('game' in line) return <GameRow game={line.game} />;
  if ('event' in line) return <EventCard event={line.event} />;
  return (
    <Text variant="label" level={2} style={index > 0 && styles.laterDay}>
      {formatDay(line.date, 'weekday')}
    </Text>
  );
}

export function ScheduleScreen({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const today = useToday();
  const staff = useIsStaff();
  const [withPast, setWithPast] = useState(false);
  const schedule = useSchedule(withPast ? daysAfter(today, -PAST_DAYS) : undefined);
  const lines = useMemo(() => schedule.data?.flatMap(linesOf), [schedule.data]);
  return (
    <PagedList
      title="Schedule"
      line="All times are Phoenix time."
      ghost="Games"
      right={
        staff && (
          <TextButton tone="inverse" label="Edit games" onPress={() => navigation.navigate('StaffGames')} />
        )
      }
      query={{ ...schedule, data: lines, items: lines ?? [] }}
      keyOf={({ key }) => key}
      renderItem={renderLine}
      empty={{
        icon: 'calendar-outline',
        title: 'Nothing on the schedule',
        line: 'Events and their games show here once they are published.',
      }}
    >
      <ChipRow label="Days to show" options={PERIODS} value={withPast} onChange={setWithPast} />
    </PagedList>
  );
}

const styles = StyleSheet.create({ laterDay: { paddingTop: space.md } });

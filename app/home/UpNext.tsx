import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { Card } from '@/components/ui/Card';
import { DateCard } from '@/components/ui/DateCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Fixture } from '@/domain/contract/schedule';
import { formatTime } from '@/domain/rules/facilityTime';
import { TIME_NOT_POSTED } from '@/domain/rules/games';
import { listInWords } from '@/domain/rules/text';
import { formatTimes } from '@/domain/rules/timeSpan';
import { useUpNext } from '@/hooks/schedule';

function timeOf({ startAt, endAt }: Fixture): string {
  if (startAt === null) return TIME_NOT_POSTED;
  return endAt === null ? formatTime(startAt) : formatTimes(startAt, endAt);
}

export function UpNext(): ReactElement {
  const navigation = useNavigation();
  const open = ({ kind, id }: Fixture): void =>
    kind === 'game'
      ? navigation.navigate('Tabs', { screen: 'Schedule' })
      : navigation.navigate('Booking', { bookingId: id });
  return (
    <Stack>
      <SectionTitle title="Up next" />
      <Loaded query={useUpNext()}>
        {({ fixtures }) =>
          fixtures.length === 0 ? (
            <Card variant="grey">
              <Text tone="quiet">Your games and bookings will show here, and your children’s too.</Text>
            </Card>
          ) : (
            fixtures.map((fixture) => (
              <DateCard
                key={fixture.id}
                day={fixture.date}
                title={fixture.title}
                line={[timeOf(fixture), fixture.court, listInWords(fixture.childNames)]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => open(fixture)}
              />
            ))
          )
        }
      </Loaded>
    </Stack>
  );
}

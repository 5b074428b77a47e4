import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/space';
import { formatDayRange } from '@/domain/rules/calendar';
import { divisionNames } from '@/domain/rules/divisionChoice';
import { sameName } from '@/domain/rules/text';
import { useTournaments } from '@/hooks/tournaments';
import { useToday } from '@/hooks/useToday';
import { serverUrl } from '@/services/serverUrl';
import { entryWindow, feeLabel } from './labels';

export function TournamentsScreen({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const today = useToday();
  const query = useTournaments();
  const [filter, setFilter] = useState<string | null>(null);
  const names = divisionNames(query.items);
  const chosen = names.find((name) => name === filter) ?? null;
  const items = query.items.filter(
    ({ divisions }) => !chosen || divisions.some(({ name }) => sameName(name, chosen)),
  );

  return (
    <PagedList
      title="Tournaments"
      line="Find your next one"
      ghost="Play"
      gap="md"
      query={{ ...query, items }}
      empty={{ icon: 'trophy-outline', title: 'No tournaments scheduled yet.', line: 'Check back soon.' }}
      keyOf={({ id }) => id}
      renderItem={(tournament) => (
        <Card onPress={() => navigation.navigate('Tournament', { tournamentId: tournament.id })}>
          <Row gap="md">
            <View aria-hidden style={styles.thumbnail}>
              {tournament.flyerUrl ? (
                <Image source={serverUrl(tournament.flyerUrl)} alt="" style={StyleSheet.absoluteFill} />
              ) : (
                <Icon name="trophy" size="xl" tone="bright" />
              )}
            </View>
            <Stack gap="xs" style={styles.words}>
              <Text variant="heading" level={false}>
                {tournament.title}
              </Text>
              <Text>{`${formatDayRange(tournament.startDate, tournament.endDate)} · ${feeLabel(tournament.feeCents)}`}</Text>
              <Status {...entryWindow(tournament, today)} />
            </Stack>
          </Row>
        </Card>
      )}
    >
      {names.length > 1 && (
        <ChipRow
          label="Division"
          options={[{ value: null, label: 'All' }, ...names.map((name) => ({ value: name, label: name }))]}
          value={chosen}
          onChange={setFilter}
        />
      )}
    </PagedList>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 76,
    aspectRatio: 4 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.orangeTint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});

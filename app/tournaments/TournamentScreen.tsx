import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/space';
import { ageLabel, birthRangeLabel } from '@/domain/rules/age';
import { formatDayRange } from '@/domain/rules/calendar';
import { isOpenForEntries } from '@/domain/rules/divisionChoice';
import { useIsStaff, useWithCompleteProfile } from '@/hooks/account';
import { useTournament } from '@/hooks/tournaments';
import { useToday } from '@/hooks/useToday';
import { serverUrl } from '@/services/serverUrl';
import { deadlineLabel, entryWindow, feeLabel } from './labels';

export function TournamentScreen({ navigation, route }: ScreenProps<'Tournament'>): ReactElement {
  const { tournamentId } = route.params;
  const query = useTournament(tournamentId);
  const today = useToday();
  const staff = useIsStaff();
  const withCompleteProfile = useWithCompleteProfile();
  const [flyerShape, setFlyerShape] = useState(4 / 5);
  const { data } = query;

  return (
    <Page
      title={data?.title ?? 'Tournament'}
      line={data && formatDayRange(data.startDate, data.endDate)}
      ghost="Play"
      footer={
        data && (
          <Button
            label="Register"
            disabled={!isOpenForEntries(data, today)}
            onPress={() => withCompleteProfile(() => navigation.navigate('Register', { tournamentId }))}
          />
        )
      }
    >
      <Loaded query={query}>
        {(tournament) => (
          <>
            <Stack gap="none">
              <Status {...entryWindow(tournament, today)} />
              <DetailRow label="Team fee" value={feeLabel(tournament.feeCents)} />
              <DetailRow label="Deadline" value={deadlineLabel(tournament)} />
            </Stack>
            {staff && (
              <Stack gap="none">
                <MenuRow
                  icon="pencil-outline"
                  label="Edit tournament"
                  onPress={() => navigation.navigate('StaffTournament', { tournamentId })}
                />
                <MenuRow
                  icon="list-outline"
                  label="Entries"
                  onPress={() => navigation.navigate('StaffEntries', { tournamentId })}
                />
                <MenuRow
                  icon="calendar-outline"
                  label="Games"
                  onPress={() => navigation.navigate('StaffEventGames', { tournamentId })}
                />
              </Stack>
            )}
            <SectionTitle title="Divisions" />
            {tournament.divisions.length === 0 && <Text tone="quiet">No divisions yet.</Text>}
            {tournament.divisions.map((division) => (
              <Card key={division.id} variant="grey" gap="none">
                <Text variant="strong">{division.name}</Text>
                <Text variant="small" tone="quiet">
                  {`${ageLabel(division.maxAge)} · ${division.gender} · ${birthRangeLabel(division)}`}
                </Text>
              </Card>
            ))}
            {tournament.flyerUrl && (
              <Image
                source={serverUrl(tournament.flyerUrl)}
                accessibilityLabel={`Flyer for ${tournament.title}`}
                contentFit="contain"
                onLoad={({ source }) => setFlyerShape(source.width / source.height)}
                style={[styles.flyer, { aspectRatio: flyerShape }]}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  flyer: { width: '100%', borderRadius: radii.card, backgroundColor: colors.field },
});

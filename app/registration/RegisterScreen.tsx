import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { NewTeamSheet } from '@/app/teams/NewTeamSheet';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { onlyOne } from '@/domain/rules/divisionChoice';
import { useTeams } from '@/hooks/teams';
import { useTournament } from '@/hooks/tournaments';
import { aimTeam } from '@/stores/entryPlans';
import { RegisterTeam } from './RegisterTeam';

export function RegisterScreen({ navigation, route }: ScreenProps<'Register'>): ReactElement {
  const { tournamentId, teamId, divisionId } = route.params;
  const tournament = useTournament(tournamentId);
  const teams = useTeams();
  const [creating, setCreating] = useState(false);
  const team = teams.items.find(({ id }) => id === teamId) ?? onlyOne(teams.items);
  const buildTeam = (id: string): void => {
    aimTeam(id, tournamentId, divisionId);
    navigation.setParams({ teamId: id });
    navigation.navigate('Team', { teamId: id });
  };

  const teamChoice = (
    <Stack gap="none">
      <SectionTitle
        title="Team"
        trailing={<TextButton icon="add" label="New team" onPress={() => setCreating(true)} />}
      />
      <ChipRow
        label="Team"
        options={teams.items.map(({ id, name }) => ({ value: id, label: name }))}
        value={team?.id}
        onChange={(id) => navigation.setParams({ teamId: id })}
      />
      {teams.hasMore && <TextButton label="More teams" busy={teams.loadingMore} onPress={teams.loadMore} />}
    </Stack>
  );
  const noTeams = (
    <EmptyState
      icon="people-outline"
      title="No teams yet"
      line="Create one, add its players, and come back here to register."
      action={{ label: 'New team', onPress: () => setCreating(true) }}
    />
  );

  return (
    <>
      {team && tournament.data ? (
        <RegisterTeam
          key={team.id}
          team={team}
          tournament={tournament.data}
          linkedDivisionId={divisionId}
          teamChoice={teamChoice}
          onEntered={(registrationId) => navigation.replace('Entry', { registrationId })}
        />
      ) : (
        <Page title="Register a team" line={tournament.data?.title} ghost="Enter">
          <Loaded query={tournament}>
            {() => <Loaded query={teams}>{(own) => (own.length > 0 ? teamChoice : noTeams)}</Loaded>}
          </Loaded>
        </Page>
      )}
      <NewTeamSheet visible={creating} onClose={() => setCreating(false)} onCreated={buildTeam} />
    </>
  );
}

import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { TextButton } from '@/components/ui/TextButton';
import { countOf } from '@/domain/rules/text';
import { useWithCompleteProfile } from '@/hooks/account';
import { useTeams } from '@/hooks/teams';
import { NewTeamSheet } from './NewTeamSheet';

export function TeamsScreen({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const [creating, setCreating] = useState(false);
  const withCompleteProfile = useWithCompleteProfile();
  const create = (): void => withCompleteProfile(() => setCreating(true));
  const open = (teamId: string): void => navigation.navigate('Team', { teamId });
  return (
    <>
      <PagedList
        title="My teams"
        line="Build a roster once, enter it anywhere"
        ghost="Team"
        right={<TextButton tone="inverse" icon="add" label="New team" onPress={create} />}
        query={useTeams()}
        empty={{
          icon: 'people-outline',
          title: 'No teams yet',
          line: 'Create one, then add players or paste a list.',
          action: { label: 'Create a team', onPress: create },
        }}
        keyOf={({ id }) => id}
        renderItem={({ id, name, playerIds }) => (
          <PersonRow name={name} detail={countOf(playerIds.length, 'player')} onPress={() => open(id)} />
        )}
      />
      <NewTeamSheet visible={creating} onClose={() => setCreating(false)} onCreated={open} />
    </>
  );
}

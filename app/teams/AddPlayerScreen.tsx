import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { InviteSheet } from '@/components/InviteSheet';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { PlayerFields } from '@/components/PlayerFields';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Player } from '@/domain/contract/players';
import { LIMITS } from '@/domain/limits';
import { boxesFromDay } from '@/domain/rules/birthDateBoxes';
import { useHasCoachTools } from '@/hooks/account';
import { useOptionalBirthDate } from '@/hooks/birthDate';
import { useFamily } from '@/hooks/family';
import { useAddTeamPlayer, usePlayerSearch } from '@/hooks/teams';
import { useForm } from '@/hooks/useForm';
import { CandidateRow } from './CandidateRow';

const SOURCES = [
  { value: 'new', label: 'New player' },
  { value: 'search', label: 'Search' },
  { value: 'family', label: 'My family' },
] as const;

export function AddPlayerScreen({ navigation, route }: ScreenProps<'AddPlayer'>): ReactElement {
  const { teamId } = route.params;
  const [source, setSource] = useState<(typeof SOURCES)[number]['value']>('new');
  const [added, setAdded] = useState<Player | null>(null);
  const [inviting, setInviting] = useState(false);
  const family = useFamily();
  const read = useOptionalBirthDate();
  const form = useForm(
    useAddTeamPlayer(),
    { name: '', dob: boxesFromDay(null) },
    {
      toInput: ({ name, dob }) => ({ id: teamId, name, dob: read(dob).dob }),
      check: ({ dob }) => ({ dob: read(dob).problem }),
      onSaved: (player) => {
        setAdded(player);
        form.reset();
      },
    },
  );

  return (
    <Page
      title="Add a player"
      ghost="Add"
      right={<TextButton tone="inverse" label="Done" onPress={navigation.goBack} />}
      footer={
        source === 'new' && (
          <Button label="Add to team" busyLabel="Adding" busy={form.busy} onPress={form.submit} />
        )
      }
    >
      <ChipRow label="Who" options={SOURCES} value={source} onChange={setSource} />
      {source === 'new' && (
        <>
          {added && (
            <PersonRow
              name={added.name}
              statuses={[{ kind: 'good', label: 'On the team' }]}
              actions={
                !added.claimed && (
                  <TextButton
                    label="Invite"
                    accessibilityLabel={`Invite ${added.name}`}
                    onPress={() => setInviting(true)}
                  />
                )
              }
            />
          )}
          <PlayerFields form={form} />
          <Notice kind="error" message={form.message} />
          <Text variant="small" tone="quiet">
            Then send an invitation, so that a parent can confirm the date and sign the waiver.
          </Text>
        </>
      )}
      {source === 'search' && <PlayerSearch teamId={teamId} />}
      {source === 'family' && (
        <Loaded query={family}>
          {({ me, children }) => (
            <>
              {[...children, me].map((player) => (
                <CandidateRow key={player.id} teamId={teamId} player={player} />
              ))}
              <TextButton icon="add" label="Add a child" onPress={() => navigation.navigate('AddChild')} />
            </>
          )}
        </Loaded>
      )}
      {added && inviting && <InviteSheet player={added} onClose={() => setInviting(false)} />}
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
}

function PlayerSearch({ teamId }: { teamId: string }): ReactElement {
  const [search, setSearch] = useState('');
  const found = usePlayerSearch(search);
  const reach = useHasCoachTools() ? 'every player at the facility' : 'your family and your teams';
  return (
    <>
      <Field
        label="Search by name"
        hint={`Type ${LIMITS.searchMinLetters} letters or more to search ${reach}.`}
        autoFocus
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      {found && (
        <Loaded query={found}>
          {(players) =>
            players.length === 0 ? (
              <Text tone="quiet">Nobody by that name. Add them as a new player.</Text>
            ) : (
              players.map((player) => <CandidateRow key={player.id} teamId={teamId} player={player} />)
            )
          }
        </Loaded>
      )}
      {found?.hasMore && (
        <TextButton label="More players" busy={found.loadingMore} onPress={found.loadMore} />
      )}
    </>
  );
}

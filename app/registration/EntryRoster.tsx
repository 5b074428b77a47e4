import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { PlayerRow } from '@/app/teams/PlayerRow';
import { playerStatuses } from '@/app/teams/playerStatuses';
import { RemovableRow } from '@/app/teams/RemovableRow';
import { FailureNotice } from '@/components/FailureNotice';
import { Loaded } from '@/components/Loaded';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Registration } from '@/domain/contract/registrations';
import type { RosterPlayer } from '@/domain/contract/teams';
import { canChangeEntryRoster } from '@/domain/rules/registration';
import { nextFix } from '@/domain/rules/rosterCheck';
import { useAddEntryPlayer, useRemoveEntryPlayer } from '@/hooks/registrations';
import { useRoster } from '@/hooks/teams';
import { useToday } from '@/hooks/useToday';

interface RowProps {
  entryId: string;
  player: RosterPlayer;
}

export function EntryRoster({ entry }: { entry: Registration }): ReactElement {
  const [editing, setEditing] = useState(false);
  const changeable = canChangeEntryRoster(entry.tournament, useToday());
  return (
    <Stack>
      <SectionTitle
        title="Players"
        trailing={
          changeable && (
            <TextButton
              label={editing ? 'Finish changes' : 'Add or remove'}
              onPress={() => setEditing(!editing)}
            />
          )
        }
      />
      {editing && <Bench entry={entry} />}
      {entry.players.map((player) =>
        editing ? (
          <EnteredRow key={player.id} entryId={entry.id} player={player} />
        ) : (
          <PersonRow key={player.id} name={player.name} statuses={playerStatuses(player)} />
        ),
      )}
    </Stack>
  );
}

function EnteredRow({ entryId, player }: RowProps): ReactElement {
  const removal = useRemoveEntryPlayer();
  return (
    <RemovableRow
      name={player.name}
      statuses={playerStatuses(player)}
      question="Take this player off the entry? They stay on the team."
      removal={removal}
      onRemove={() => removal.mutate({ id: entryId, playerId: player.id })}
    />
  );
}

/** The team's players who are not on the entry. */
function Bench({ entry }: { entry: Registration }): ReactElement {
  const navigation = useNavigation();
  const { teamId, division } = entry;
  const roster = useRoster(teamId, division.id);
  return (
    <Loaded query={roster}>
      {({ players, waiverPublished }) => {
        const bench = players.filter(({ id }) => !entry.players.some((entered) => entered.id === id));
        return (
          <>
            {bench.length === 0 && <Text tone="quiet">The whole team is on this entry.</Text>}
            {bench.map((player) =>
              nextFix(player, waiverPublished) ? (
                <PlayerRow key={player.id} player={player} plan={{ teamId, division, roster }} />
              ) : (
                <ReadyRow key={player.id} entryId={entry.id} player={player} />
              ),
            )}
            <TextButton
              icon="add"
              label="Add a player to the team"
              onPress={() => navigation.navigate('AddPlayer', { teamId })}
            />
          </>
        );
      }}
    </Loaded>
  );
}

function ReadyRow({ entryId, player }: RowProps): ReactElement {
  const add = useAddEntryPlayer();
  return (
    <PersonRow
      name={player.name}
      statuses={playerStatuses(player)}
      detail="Not on this entry"
      actions={
        <TextButton
          label="Add"
          accessibilityLabel={`Add ${player.name}`}
          busy={add.isPending}
          onPress={() => add.mutate({ id: entryId, playerId: player.id })}
        />
      }
    >
      <FailureNotice error={add.error} />
    </PersonRow>
  );
}

import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';
import type { Tournament } from '@/domain/contract/tournaments';
import { matchup } from '@/domain/rules/games';
import { useGame, useGameWrite } from '@/hooks/games';
import { useTournament } from '@/hooks/tournaments';
import { GameForm } from './GameForm';

export default function GameScreen({ route, navigation }: ScreenProps<'StaffGame'>): ReactElement {
  const { tournamentId, divisionId, gameId } = route.params;
  const query = useTournament(tournamentId);
  const division = query.data?.divisions.find(({ id }) => id === divisionId);
  const onDone = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <Page title={gameId ? 'Edit game' : 'Add a game'} line={division?.name} ghost="Game">
      <Loaded query={query}>
        {(tournament) =>
          gameId ? (
            <SavedGame id={gameId} tournament={tournament} onDone={onDone} />
          ) : (
            <GameForm tournament={tournament} divisionId={divisionId} onSaved={onDone} />
          )
        }
      </Loaded>
    </Page>
  );
}

function SavedGame(props: { id: string; tournament: Tournament; onDone: () => void }): ReactElement {
  const { id, tournament, onDone } = props;
  const remove = useGameWrite('deleteGame');
  const [confirming, setConfirming] = useState(false);
  return (
    <Loaded query={useGame(id)}>
      {(game) => (
        <>
          <GameForm tournament={tournament} divisionId={game.divisionId} game={game} onSaved={onDone} />
          <TextButton tone="bad" label="Delete game" onPress={() => setConfirming(true)} />
          <ConfirmSheet
            visible={confirming}
            onClose={() => setConfirming(false)}
            title="Delete this game?"
            message={`${matchup(game)} comes off the schedule.`}
            confirmLabel="Delete"
            busyLabel="Deleting"
            busy={remove.isPending}
            error={remove.error?.message}
            onConfirm={() => remove.mutate({ id }, { onSuccess: onDone })}
          />
        </>
      )}
    </Loaded>
  );
}

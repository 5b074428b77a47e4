import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { FailureNotice } from '@/components/FailureNotice';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Toggle } from '@/components/ui/Toggle';
import type { Division, Tournament } from '@/domain/contract/tournaments';
import { allTimesPosted } from '@/domain/rules/games';
import { countOf } from '@/domain/rules/text';
import { useGameCounts, useGames, useGameWrite } from '@/hooks/games';
import { useTournament } from '@/hooks/tournaments';
import { GameCard } from './GameCard';

type Props = ScreenProps<'StaffEventGames'>;

export default function EventGamesScreen({ route, navigation }: Props): ReactElement {
  const query = useTournament(route.params.tournamentId);
  const [chosenId, setChosenId] = useState<string>();
  const tournament = query.data;
  const division = tournament?.divisions.find(({ id }) => id === chosenId) ?? tournament?.divisions[0];
  if (tournament && division) {
    return <DivisionGames {...{ tournament, division, navigation }} onDivision={setChosenId} />;
  }
  return (
    <Page title="Games" ghost="Games">
      <Loaded query={query}>
        {() => <EmptyState title="No divisions" line="Add a division to this tournament first." />}
      </Loaded>
    </Page>
  );
}

interface DivisionProps extends Pick<Props, 'navigation'> {
  tournament: Tournament;
  division: Division;
  onDivision: (id: string) => void;
}

function DivisionGames({ tournament, division, onDivision, navigation }: DivisionProps): ReactElement {
  const openForm = (gameId?: string): void =>
    navigation.navigate('StaffGame', { tournamentId: tournament.id, divisionId: division.id, gameId });
  return (
    <PagedList
      title="Games"
      line={tournament.title}
      ghost="Games"
      footer={<Button label="Add a game" onPress={() => openForm()} />}
      query={useGames(division.id)}
      keyOf={({ id }) => id}
      renderItem={(game) => <GameCard game={game} onEdit={() => openForm(game.id)} />}
      empty={{ title: 'No games yet', line: `Add the first game of ${division.name}.` }}
    >
      <EventTimesToggle tournamentId={tournament.id} />
      <ChipRow
        label="Division"
        options={tournament.divisions.map(({ id, name }) => ({ value: id, label: name }))}
        value={division.id}
        onChange={onDivision}
      />
    </PagedList>
  );
}

function EventTimesToggle({ tournamentId }: { tournamentId: string }): ReactElement | null {
  const counts = useGameCounts(tournamentId).data;
  const postTimes = useGameWrite('postTimes');
  if (!counts?.games) return null;
  return (
    <>
      <Toggle
        label="Times posted for the whole event"
        hint={`Members see the time of ${counts.posted} of ${countOf(counts.games, 'game')}.`}
        value={allTimesPosted(counts)}
        disabled={postTimes.isPending}
        onChange={(timesPosted) => postTimes.mutate({ id: tournamentId, timesPosted })}
      />
      <FailureNotice error={postTimes.error} />
    </>
  );
}

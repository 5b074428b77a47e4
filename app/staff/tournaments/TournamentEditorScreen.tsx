import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { useTournament } from '@/hooks/tournaments';
import { TournamentEditor } from './TournamentEditor';

export default function TournamentEditorScreen({
  route,
  navigation,
}: ScreenProps<'StaffTournament'>): ReactElement {
  const id = route.params?.tournamentId;
  const onDone = (): void => navigation.popTo('StaffTournaments');
  return id ? <SavedEditor id={id} onDone={onDone} /> : <TournamentEditor onDone={onDone} />;
}

function SavedEditor({ id, onDone }: { id: string; onDone: () => void }): ReactElement {
  const tournament = useTournament(id);
  // The form starts from a fresh copy, or saving would put an older one back.
  const [fresh, setFresh] = useState(false);
  if (!fresh && tournament.isFetchedAfterMount && tournament.isSuccess) setFresh(true);
  if (fresh) return <TournamentEditor saved={tournament.data} onDone={onDone} />;
  return (
    <Page title="Edit tournament" ghost="Staff">
      <Loaded query={{ ...tournament, data: undefined }}>{() => null}</Loaded>
    </Page>
  );
}

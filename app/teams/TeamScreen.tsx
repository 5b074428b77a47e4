import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded, RefreshFailure } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import type { Team } from '@/domain/contract/teams';
import { formatDayRange } from '@/domain/rules/calendar';
import { isOpenForEntries } from '@/domain/rules/divisionChoice';
import { fitsDivision } from '@/domain/rules/rosterCheck';
import { countOf } from '@/domain/rules/text';
import { useEntryPlan } from '@/hooks/entryPlan';
import { useTeam } from '@/hooks/teams';
import { useTournaments } from '@/hooks/tournaments';
import { useToday } from '@/hooks/useToday';
import { aimTeam, useEntryPlans } from '@/stores/entryPlans';
import { DivisionChips } from './DivisionChips';
import { PlayerRow } from './PlayerRow';
import { RemindEveryone } from './RemindEveryone';
import { EditedPlayerRow, TeamSettings } from './TeamEditing';
import { TeamEntries } from './TeamEntries';
import { TeamFooter } from './TeamFooter';

export function TeamScreen(screen: ScreenProps<'Team'>): ReactElement {
  const query = useTeam(screen.route.params.teamId);
  if (query.data && query.error?.status !== 404) return <TeamEditor team={query.data} {...screen} />;
  return (
    <Page title="Team">
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

function TeamEditor({ team, navigation, route }: ScreenProps<'Team'> & { team: Team }): ReactElement {
  const { teamId, divisionId } = route.params;
  const today = useToday();
  const [editing, setEditing] = useState(false);
  const [picking, setPicking] = useState(false);
  const tournaments = useTournaments();
  const open = tournaments.items.filter((one) => isOpenForEntries(one, today));
  const aimedId = useEntryPlans(({ targets }) => targets[teamId]?.tournamentId);
  const tournament =
    open.find(({ id }) => id === aimedId) ??
    open.find(({ divisions }) => divisions.some(({ id }) => id === divisionId)) ??
    open[0];
  const plan = useEntryPlan(team, tournament, divisionId);
  const ready = plan.check?.entering.filter((player) => fitsDivision(player) && player.waiverSigned);
  const size = countOf(team.playerIds.length, 'player');
  const Player = editing ? EditedPlayerRow : PlayerRow;
  const addPlayer = { label: 'Add player', onPress: () => navigation.navigate('AddPlayer', { teamId }) };
  const pasteList = { label: 'Paste a list', onPress: () => navigation.navigate('PasteRoster', { teamId }) };

  return (
    <Page
      title={team.name}
      line={plan.division && ready ? `${size} · ${ready.length} ready` : size}
      ghost={team.name.split(' ')[0]}
      gap="sm"
      right={
        <TextButton tone="inverse" label={editing ? 'Done' : 'Edit'} onPress={() => setEditing(!editing)} />
      }
      footer={tournament && !editing && <TeamFooter plan={plan} />}
    >
      {editing && <TeamSettings team={team} />}
      <RefreshFailure query={tournaments} />
      {tournament && <DivisionChips tournament={tournament} plan={plan} />}
      {open.length > 1 && (
        <Row>
          <TextButton icon="swap-horizontal" label="Another tournament" onPress={() => setPicking(true)} />
        </Row>
      )}
      <Loaded query={plan.roster}>
        {({ players }) =>
          players.length === 0 ? (
            <EmptyState
              title="No players yet"
              line="Add them one by one, or paste a list from a spreadsheet."
            />
          ) : (
            players.map((player) => <Player key={player.id} player={player} plan={plan} />)
          )
        }
      </Loaded>
      {team.playerIds.length === 0 ? (
        <>
          <Button {...addPlayer} />
          <Button {...pasteList} variant="black" />
        </>
      ) : (
        <Row justify="space-around">
          <TextButton icon="add" {...addPlayer} />
          <TextButton icon="add" {...pasteList} />
        </Row>
      )}
      <RemindEveryone plan={plan} />
      <TeamEntries teamId={teamId} />
      <Sheet visible={picking} onClose={() => setPicking(false)} title="Check the roster for">
        {open.map(({ id, title, startDate, endDate }) => (
          <MenuRow
            key={id}
            icon="trophy-outline"
            label={title}
            line={formatDayRange(startDate, endDate)}
            onPress={() => {
              aimTeam(teamId, id);
              setPicking(false);
            }}
          />
        ))}
      </Sheet>
    </Page>
  );
}

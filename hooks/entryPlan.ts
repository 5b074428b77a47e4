import type { Team } from '@/domain/contract/teams';
import type { Division, Tournament } from '@/domain/contract/tournaments';
import { sensibleDivision } from '@/domain/rules/divisionChoice';
import { isPastDeadline } from '@/domain/rules/registration';
import { checkRoster, type RosterCheck } from '@/domain/rules/rosterCheck';
import { planKey, setLeftOff, useEntryPlans } from '@/stores/entryPlans';
import type { Read } from './query';
import { useTeamEntries } from './registrations';
import { useRoster } from './teams';
import { useToday } from './useToday';

export interface EntryPlan {
  teamId: string;
  division: Division | undefined;
  roster: Read<'getRoster'>;
  check: RosterCheck | undefined;
  leaveOff: (playerIds: string[]) => void;
  putBack: (playerId: string) => void;
}

/** A team checked against the division it is aiming at, less the players that its owner has left off. */
export function useEntryPlan(
  team: Team,
  tournament: Tournament | undefined,
  linkedDivisionId?: string,
): EntryPlan {
  const today = useToday();
  const chosenId = useEntryPlans(({ targets }) => targets[team.id]?.divisionId);
  const lastDivisionName = useTeamEntries(team.id).items[0]?.division.name;
  const divisions = tournament?.divisions ?? [];
  const division =
    divisions.find(({ id }) => id === chosenId) ??
    divisions.find(({ id }) => id === linkedDivisionId) ??
    sensibleDivision(divisions, { name: team.name, lastDivisionName });

  const key = planKey(team.id, division?.id ?? '');
  const leftOffIds = useEntryPlans(({ leftOff }) => leftOff[key]) ?? [];
  const roster = useRoster(team.id, division?.id);
  const deadlinePassed = tournament !== undefined && isPastDeadline(tournament, today);
  return {
    teamId: team.id,
    division,
    roster,
    check: roster.data && checkRoster(roster.data, { ownerId: team.coachId, leftOffIds, deadlinePassed }),
    leaveOff: (playerIds) => setLeftOff(key, [...leftOffIds, ...playerIds]),
    putBack: (playerId) =>
      setLeftOff(
        key,
        leftOffIds.filter((id) => id !== playerId),
      ),
  };
}

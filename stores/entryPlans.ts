import { create } from 'zustand';

/** What an owner has chosen for a team before registering. The Team and Register screens share it. */
interface EntryPlans {
  /** By team id. */
  targets: Record<string, { tournamentId: string; divisionId?: string } | undefined>;
  /** Player ids, by `planKey`. */
  leftOff: Record<string, readonly string[] | undefined>;
}

export const useEntryPlans = create<EntryPlans>(() => ({ targets: {}, leftOff: {} }));

export function planKey(teamId: string, divisionId: string): string {
  return `${teamId} ${divisionId}`;
}

export function aimTeam(teamId: string, tournamentId: string, divisionId?: string): void {
  useEntryPlans.setState(({ targets }) => ({
    targets: { ...targets, [teamId]: { tournamentId, divisionId } },
  }));
}

export function setLeftOff(key: string, playerIds: readonly string[]): void {
  useEntryPlans.setState(({ leftOff }) => ({ leftOff: { ...leftOff, [key]: playerIds } }));
}

import type { Roster, RosterPlayer } from '../contract/teams';
import { entryBlockers } from './registration';

export type Fix = 'leave_off' | 'add_dob' | 'sign' | 'invite' | 'remind';

/** A roster as it would enter a division, sorted by what each player is waiting for. */
export interface RosterCheck {
  entering: RosterPlayer[];
  leftOff: RosterPlayer[];
  /** Over age, with no date of birth, or on another team's entry. */
  unfit: RosterPlayer[];
  /** Fit to play, but unsigned. */
  unsigned: RosterPlayer[];
  /** The owner has yet to sign, and is not among `unsigned`. */
  ownerUnsigned: boolean;
  clear: boolean;
}

export function fitsDivision({ eligible, alreadyEntered }: RosterPlayer): boolean {
  return eligible && !alreadyEntered;
}

/** The next thing that a team's owner can do about a player, or null when nothing is needed. */
export function nextFix(player: RosterPlayer, waiverPublished: boolean): Fix | null {
  if (player.age === null && player.canEdit) return 'add_dob';
  if (!fitsDivision(player)) return 'leave_off';
  if (player.waiverSigned || !waiverPublished) return null;
  if (player.canSign) return 'sign';
  if (player.claimed) return 'remind';
  return player.canEdit ? 'invite' : 'leave_off';
}

export function checkRoster(
  { players, waiverPublished, ownerWaiverSigned }: Roster,
  entry: { ownerId: string; leftOffIds: readonly string[]; deadlinePassed: boolean },
): RosterCheck {
  const entering = players.filter(({ id }) => !entry.leftOffIds.includes(id));
  const blockers = entryBlockers({
    players: entering,
    owner: { id: entry.ownerId, waiverSigned: ownerWaiverSigned },
    waiverPublished,
    deadlinePassed: entry.deadlinePassed,
  });
  const mustSign = new Set(
    blockers.filter(({ code }) => code === 'waiver_unsigned').map((one) => one.playerId),
  );
  const unsigned = entering.filter((player) => fitsDivision(player) && mustSign.has(player.id));
  return {
    entering,
    leftOff: players.filter((player) => !entering.includes(player)),
    unfit: entering.filter((player) => !fitsDivision(player)),
    unsigned,
    ownerUnsigned: mustSign.has(entry.ownerId) && !unsigned.some(({ id }) => id === entry.ownerId),
    clear: blockers.length === 0,
  };
}

import type { StatusProps } from '@/components/ui/Status';
import type { RosterPlayer } from '@/domain/contract/teams';

/** A player's badges. Until there is a division to check it against, an age is neither good nor bad. */
export function playerStatuses(player: RosterPlayer, checked = true): StatusProps[] {
  if (player.reason) return [{ kind: 'bad', label: player.reason }];
  if (player.alreadyEntered) return [{ kind: 'bad', label: 'On another team in this division' }];
  return [
    player.age === null
      ? { kind: 'bad', label: 'add date of birth' }
      : { kind: checked ? 'good' : 'plain', label: `Age ${player.age}` },
    player.waiverSigned
      ? { kind: 'good', label: 'Waiver signed' }
      : { kind: 'waiting', label: 'Waiver needed' },
  ];
}

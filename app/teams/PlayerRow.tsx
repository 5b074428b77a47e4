import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { EditPlayerSheet } from '@/components/EditPlayerSheet';
import { FailureNotice } from '@/components/FailureNotice';
import { InviteSheet } from '@/components/InviteSheet';
import { PersonRow } from '@/components/ui/PersonRow';
import { TextButton } from '@/components/ui/TextButton';
import type { RosterPlayer } from '@/domain/contract/teams';
import { formatDay } from '@/domain/rules/calendar';
import { type Fix, nextFix } from '@/domain/rules/rosterCheck';
import type { EntryPlan } from '@/hooks/entryPlan';
import { useRemindFamily } from '@/hooks/teams';
import { playerStatuses } from './playerStatuses';

interface Props {
  player: RosterPlayer;
  /** Where the entry is already made, there is nothing to leave a player off. */
  plan: Pick<EntryPlan, 'teamId' | 'division' | 'roster'> & Partial<EntryPlan>;
  /** Offers "Leave off" beside another fix too. */
  everyFix?: boolean;
}

/** A player's badges, with the fix for whatever holds them up. */
export function PlayerRow({ player, plan, everyFix }: Props): ReactElement {
  const { id, name } = player;
  const { division, leaveOff } = plan;
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'correct' | 'invite' | null>(null);
  const remind = useRemindFamily();

  if (plan.check?.leftOff.includes(player)) {
    return (
      <PersonRow
        name={name}
        statuses={[{ kind: 'plain', label: 'Left off' }]}
        actions={
          <TextButton
            label="Put back"
            accessibilityLabel={`Put back ${name}`}
            onPress={() => plan.putBack?.(id)}
          />
        }
      />
    );
  }

  const buttons: Record<Fix, ReactElement | undefined> = {
    leave_off: division && leaveOff && (
      <TextButton label="Leave off" accessibilityLabel={`Leave off ${name}`} onPress={() => leaveOff([id])} />
    ),
    add_dob: (
      <TextButton
        label="Add"
        accessibilityLabel={`Add date of birth for ${name}`}
        onPress={() => setSheet('correct')}
      />
    ),
    invite: (
      <TextButton label="Invite" accessibilityLabel={`Invite ${name}`} onPress={() => setSheet('invite')} />
    ),
    sign: (
      <TextButton
        label="Sign"
        accessibilityLabel={`Sign for ${name}`}
        onPress={() => navigation.navigate('SignWaiver')}
      />
    ),
    remind: (
      <TextButton
        label={remind.isSuccess ? 'Reminded' : 'Remind'}
        accessibilityLabel={`${remind.isSuccess ? 'Reminded' : 'Remind'} ${name}`}
        busy={remind.isPending}
        disabled={remind.isSuccess}
        onPress={() => remind.mutate({ id: plan.teamId, playerId: id })}
      />
    ),
  };
  const fix = nextFix(player, plan.roster.data?.waiverPublished ?? false);
  const overAge = division && !player.eligible && player.age !== null;
  const invited = plan.roster.data?.invitedIds.includes(id);
  const waiting = invited ? 'Invited, not yet accepted' : undefined;

  return (
    <PersonRow
      name={name}
      statuses={playerStatuses(player, division !== undefined)}
      detail={overAge ? `${player.age} on ${formatDay(division.cutoffDate)}` : waiting}
      onPress={player.canEdit ? () => setSheet('correct') : undefined}
      actions={
        fix && (
          <>
            {buttons[fix]}
            {everyFix && fix !== 'leave_off' && buttons.leave_off}
          </>
        )
      }
    >
      <FailureNotice error={remind.error} />
      {sheet === 'correct' && <EditPlayerSheet player={player} onClose={() => setSheet(null)} />}
      {sheet === 'invite' && <InviteSheet player={player} invited={invited} onClose={() => setSheet(null)} />}
    </PersonRow>
  );
}

import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { PersonRow } from '@/components/ui/PersonRow';
import { Status } from '@/components/ui/Status';
import { TextButton } from '@/components/ui/TextButton';
import type { FoundPlayer } from '@/domain/contract/players';
import { useAddTeamPlayer, useTeam } from '@/hooks/teams';

export function CandidateRow({
  teamId,
  player: { id, name, age },
}: {
  teamId: string;
  player: FoundPlayer;
}): ReactElement {
  const add = useAddTeamPlayer();
  const onTeam = useTeam(teamId).data?.playerIds.includes(id) || add.isSuccess;
  return (
    <PersonRow
      name={name}
      detail={age === null ? undefined : `Age ${age}`}
      actions={
        onTeam ? (
          <Status kind="good" label="On the team" />
        ) : (
          <TextButton
            label="Add"
            accessibilityLabel={`Add ${name}`}
            busy={add.isPending}
            onPress={() => add.mutate({ id: teamId, playerId: id })}
          />
        )
      }
    >
      <FailureNotice error={add.error} />
    </PersonRow>
  );
}

import type { ReactElement } from 'react';
import { ConfirmButton } from '@/components/ConfirmButton';
import { FailureNotice } from '@/components/FailureNotice';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { FamilyMember } from '@/domain/contract/players';
import { useAllowTeam, useLeaveTeam } from '@/hooks/family';

export function MemberTeams({ member }: { member: FamilyMember }): ReactElement {
  const leave = useLeaveTeam();
  const allow = useAllowTeam();
  return (
    <>
      <SectionTitle title="Teams" />
      {member.teams.map(({ id, name, ownerName }) => (
        <PersonRow
          key={id}
          name={name}
          detail={`Run by ${ownerName}`}
          actions={
            <ConfirmButton
              label="Leave"
              busyLabel="Leaving"
              accessibilityLabel={`Leave ${name}`}
              title={`Leave ${name}?`}
              message={`${member.name} comes off the team and its entries. It cannot add them again until you allow it.`}
              write={leave}
              input={() => ({ id: member.id, teamId: id })}
            />
          }
        />
      ))}
      {member.teams.length === 0 && <Text tone="quiet">Not on a team. A coach adds players to theirs.</Text>}
      {member.teamsLeft.map(({ id, name }) => (
        <PersonRow
          key={id}
          name={name}
          statuses={[{ kind: 'plain', label: 'Left' }]}
          actions={
            <TextButton
              label="Allow again"
              accessibilityLabel={`Allow ${name} again`}
              busy={allow.isPending && allow.variables?.teamId === id}
              onPress={() => allow.mutate({ id: member.id, teamId: id })}
            />
          }
        />
      ))}
      <FailureNotice error={allow.error} />
    </>
  );
}

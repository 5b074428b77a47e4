import { type ReactElement, useState } from 'react';
import { FamilyInviteButton } from '@/app/invites/FamilyInviteButton';
import type { ScreenProps } from '@/app/navigation/types';
import { EditPlayerSheet } from '@/components/EditPlayerSheet';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { FamilyMember } from '@/domain/contract/players';
import { isAdult, LOGIN_AGE } from '@/domain/rules/age';
import { birthDateReadBack } from '@/domain/rules/birthDateBoxes';
import { useFamily } from '@/hooks/family';
import { useToday } from '@/hooks/useToday';
import { GuardianList } from './GuardianList';
import { MemberTeams } from './MemberTeams';

export function FamilyMemberScreen({ route }: ScreenProps<'FamilyMember'>): ReactElement {
  const family = useFamily();
  const everyone = family.data ? [family.data.me, ...family.data.children] : [];
  const member = everyone.find(({ id }) => id === route.params.playerId);
  return (
    <Page title={member?.name ?? 'Player'} ghost="Player">
      <Loaded query={family}>
        {({ me }) =>
          member ? (
            <Details member={member} isMe={member.id === me.id} />
          ) : (
            <EmptyState title="Not in your family" line="Go back to see who is." />
          )
        }
      </Loaded>
    </Page>
  );
}

function Details({ member, isMe }: { member: FamilyMember; isMe: boolean }): ReactElement {
  const today = useToday();
  const [editing, setEditing] = useState(false);
  const { dob = null, age, guardians, hasLogin, canEdit } = member;
  const adult = isAdult(dob, today);
  return (
    <>
      <SectionTitle
        title="Date of birth"
        trailing={!isMe && canEdit && <TextButton label="Edit" onPress={() => setEditing(true)} />}
      />
      {dob ? <Text>{birthDateReadBack(dob, today)}</Text> : <Status kind="bad" label="add date of birth" />}
      {editing && <EditPlayerSheet player={member} onClose={() => setEditing(false)} />}
      {(!adult || guardians.length > 0) && (
        <GuardianList player={member} guardians={guardians} removable={isMe && adult} />
      )}
      <Row gap="lg">
        {canEdit && !adult && (
          <FamilyInviteButton label={isMe ? 'Invite a parent' : 'Invite another guardian'} player={member} />
        )}
        {canEdit && !hasLogin && (age ?? 0) >= LOGIN_AGE && (
          <FamilyInviteButton label="Give them a login" player={member} />
        )}
      </Row>
      <MemberTeams member={member} />
    </>
  );
}

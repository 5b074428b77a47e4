import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import type { StatusProps } from '@/components/ui/Status';
import { TextButton } from '@/components/ui/TextButton';
import type { User } from '@/domain/contract/accounts';
import { formatPhone } from '@/domain/rules/phone';
import type { Role } from '@/domain/rules/roles';

const ROLE_NAMES: Record<Role, string> = {
  player: 'Player',
  parent: 'Parent',
  coach: 'Coach',
  staff: 'Staff',
};

export function ProfileSummary({ me }: { me: User }): ReactElement {
  const navigation = useNavigation();
  const statuses: StatusProps[] = me.roles.map((role) => ({ kind: 'good', label: ROLE_NAMES[role] }));
  if (me.coachRequested) statuses.push({ kind: 'waiting', label: 'Coach: waiting for staff' });
  return (
    <PersonRow name={me.name ?? 'New member'} detail={formatPhone(me.phone ?? '')} statuses={statuses}>
      <Row justify="space-between">
        <TextButton label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        {me.dob !== null && (
          <TextButton label="Ask for a role" onPress={() => navigation.navigate('Roles')} />
        )}
      </Row>
    </PersonRow>
  );
}

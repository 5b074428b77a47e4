import type { ReactElement } from 'react';
import { PasteInviteButton } from '@/app/invites/PasteInviteButton';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { FamilyMember } from '@/domain/contract/players';
import { useFamily } from '@/hooks/family';

export function FamilyScreen({ navigation }: ScreenProps<'Family'>): ReactElement {
  const family = useFamily();
  const row = ({ id, name, age, teams }: FamilyMember, isChild: boolean): ReactElement => (
    <PersonRow
      key={id}
      name={name}
      statuses={isChild && age === null ? [{ kind: 'bad', label: 'add date of birth' }] : []}
      detail={[...(age === null ? [] : [`Age ${age}`]), ...teams.map((team) => team.name)].join(' · ')}
      onPress={() => navigation.navigate('FamilyMember', { playerId: id })}
    />
  );
  return (
    <Page title="Family" line="Your children, guardians and teams." ghost="Kids">
      <Loaded query={family}>
        {({ me, children }) => (
          <>
            <SectionTitle title="Me" />
            {row(me, false)}
            <SectionTitle title="Children" />
            {children.map((child) => row(child, true))}
            {children.length === 0 && (
              <Text tone="quiet">Add a child, or open the invitation that their coach sent you.</Text>
            )}
            <Stack>
              <Button label="Add a child" onPress={() => navigation.navigate('AddChild')} />
              <PasteInviteButton />
            </Stack>
          </>
        )}
      </Loaded>
    </Page>
  );
}

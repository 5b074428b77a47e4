import { type ReactElement, useState } from 'react';
import { GuardianList } from '@/app/family/GuardianList';
import type { ScreenProps } from '@/app/navigation/types';
import { EditPlayerSheet } from '@/components/EditPlayerSheet';
import { InviteSheet } from '@/components/InviteSheet';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { PersonRow } from '@/components/ui/PersonRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { formatDay } from '@/domain/rules/calendar';
import { formatPhone } from '@/domain/rules/phone';
import { usePerson } from '@/hooks/people';
import { LoginTools } from './LoginTools';
import { ReissuePass } from './ReissuePass';

export default function PersonScreen({ route, navigation }: ScreenProps<'StaffPerson'>): ReactElement {
  const query = usePerson(route.params.userId);
  const [sheet, setSheet] = useState<'edit' | 'invite' | null>(null);
  const close = (): void => setSheet(null);
  const name = query.data?.name ?? 'Person';
  return (
    <Page title={name} ghost="Staff">
      <Loaded query={query}>
        {(person) => (
          <>
            <Stack gap="none">
              <DetailRow label="Email" value={person.email ?? 'No login'} />
              {person.phone ? <DetailRow label="Phone" value={formatPhone(person.phone)} /> : null}
              <DetailRow label="Date of birth" value={person.dob ? formatDay(person.dob) : 'Not given'} />
              {person.earlierDobs.length > 0 && (
                <DetailRow
                  label="Earlier given as"
                  value={person.earlierDobs.map((dob) => formatDay(dob)).join('; ')}
                />
              )}
            </Stack>
            <Button label="Correct name or date" variant="pale" onPress={() => setSheet('edit')} />
            {sheet === 'edit' && <EditPlayerSheet player={person} onClose={close} />}
            <Button label="Send an invitation" variant="pale" onPress={() => setSheet('invite')} />
            {sheet === 'invite' && <InviteSheet player={{ id: person.id, name }} onClose={close} />}
            <ReissuePass personId={person.id} />
            {person.email ? <LoginTools key={person.id} person={person} /> : null}
            {person.guardians.length > 0 && (
              <GuardianList player={{ id: person.id, name }} guardians={person.guardians} removable />
            )}
            {person.children.length > 0 && <SectionTitle title="Children" />}
            {person.children.map((child) => (
              <PersonRow
                key={child.id}
                name={child.name}
                onPress={() => navigation.push('StaffPerson', { userId: child.id })}
              />
            ))}
          </>
        )}
      </Loaded>
    </Page>
  );
}

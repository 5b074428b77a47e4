import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { Field } from '@/components/ui/Field';
import { PersonRow } from '@/components/ui/PersonRow';
import { SearchText } from '@/domain/contract/fields';
import { formatDay } from '@/domain/rules/calendar';
import { usePeople } from '@/hooks/people';

export default function PeopleScreen({ navigation }: ScreenProps<'StaffPeople'>): ReactElement {
  const [typed, setTyped] = useState('');
  const search = SearchText.safeParse(typed);
  return (
    <PagedList
      title="People"
      line={search.success ? 'Matches' : 'Newest first'}
      ghost="Staff"
      query={usePeople(search.data?.trim())}
      keyOf={({ id }) => id}
      empty={{ title: 'Nobody found', line: 'Try part of the name, or the whole email.' }}
      renderItem={({ id, name, email, dob, roles, coachRequested }) => (
        <PersonRow
          name={name ?? 'No name yet'}
          detail={[email ?? (dob ? `Born ${formatDay(dob)}` : 'No login'), ...roles].join(' · ')}
          statuses={coachRequested ? [{ kind: 'waiting', label: 'Asked to coach' }] : []}
          onPress={() => navigation.navigate('StaffPerson', { userId: id })}
        />
      )}
    >
      <Field
        label="Name or email"
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        hint={typed ? search.error?.issues[0]?.message : undefined}
      />
    </PagedList>
  );
}

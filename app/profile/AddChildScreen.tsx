import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Page } from '@/components/Page';
import { PlayerFields } from '@/components/PlayerFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Player } from '@/domain/contract/players';
import { birthDateReadBack, boxesFromDay } from '@/domain/rules/birthDateBoxes';
import { useAddChild } from '@/hooks/account';
import { useBirthDateReader } from '@/hooks/birthDate';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';

export function AddChildScreen({ navigation }: ScreenProps<'AddChild'>): ReactElement {
  const today = useToday();
  const read = useBirthDateReader();
  const [added, setAdded] = useState<Player[]>([]);
  const [asking, setAsking] = useState(true);
  const form = useForm(
    useAddChild(),
    { name: '', dob: boxesFromDay(null) },
    {
      toInput: ({ name, dob }) => ({ name, dob: read(dob).dob }),
      check: ({ dob }) => ({ dob: read(dob).problem }),
      onSaved: (child) => {
        setAdded([...added.filter(({ id }) => id !== child.id), child]);
        setAsking(false);
        form.reset();
      },
    },
  );

  const footer = asking ? (
    <Button label="Add child" busyLabel="Adding child" busy={form.busy} onPress={form.submit} />
  ) : (
    <Stack>
      <Button label="Add another child" variant="pale" onPress={() => setAsking(true)} />
      <Button label="Done" variant="black" onPress={navigation.goBack} />
    </Stack>
  );

  return (
    <Page
      title="Add your children"
      line="They need no email or phone."
      ghost="Kids"
      footer={footer}
      right={asking && <TextButton tone="inverse" label="Later" onPress={navigation.goBack} />}
    >
      {added.map(({ id, name, dob }) => (
        <PersonRow
          key={id}
          name={name}
          statuses={[{ kind: 'good', label: 'Added' }]}
          detail={dob ? birthDateReadBack(dob, today) : undefined}
        />
      ))}
      {asking && (
        <>
          <PlayerFields form={form} of="Child" />
          <Notice kind="error" message={form.message} />
          <Text variant="small" tone="quiet">
            Coaches see your child’s name and age, never the date of birth.
          </Text>
        </>
      )}
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
}

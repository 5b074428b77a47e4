import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { BirthDateField } from '@/components/BirthDateField';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import type { User } from '@/domain/contract/accounts';
import { isAdult } from '@/domain/rules/age';
import { boxesFromDay } from '@/domain/rules/birthDateBoxes';
import { formatDay } from '@/domain/rules/calendar';
import { formatPhone } from '@/domain/rules/phone';
import { useMe, useUpdateMe } from '@/hooks/account';
import { useBirthDateReader } from '@/hooks/birthDate';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { NAME_FIELD, PHONE_FIELD } from './fields';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const query = useMe();
  return (
    <Page title="Edit profile" line={query.data?.email ?? undefined} ghost="You">
      <Loaded query={query}>{(me) => <ProfileForm me={me} onSaved={navigation.goBack} />}</Loaded>
    </Page>
  );
}

function ProfileForm({ me, onSaved }: { me: User; onSaved: () => void }): ReactElement {
  const today = useToday();
  const read = useBirthDateReader();
  const lockedDob = me.profileComplete && !isAdult(me.dob, today) ? me.dob : null;
  const form = useForm(
    useUpdateMe(),
    { name: me.name ?? '', dob: boxesFromDay(me.dob), phone: formatPhone(me.phone ?? '') },
    {
      toInput: ({ dob, ...typed }) => (lockedDob ? typed : { ...typed, dob: read(dob).dob }),
      check: ({ dob }) => ({ dob: read(dob).problem }),
      onSaved,
    },
  );
  return (
    <>
      <Field {...NAME_FIELD} {...form.field('name')} onSubmitEditing={form.submit} />
      {lockedDob ? (
        <Field
          label="Date of birth"
          value={formatDay(lockedDob, 'long')}
          editable={false}
          hint="A parent or the front desk can change it."
        />
      ) : (
        <BirthDateField
          own
          label="Date of birth"
          value={form.values.dob}
          onChange={(dob) => form.set('dob', dob)}
          error={form.errors.dob}
          onSubmit={form.submit}
        />
      )}
      <Field {...PHONE_FIELD} {...form.field('phone')} onSubmitEditing={form.submit} />
      <Notice kind="error" message={form.message} />
      <Button label="Save" busyLabel="Saving" busy={form.busy} onPress={form.submit} />
      <DiscardGuard unsaved={form.unsaved} />
    </>
  );
}

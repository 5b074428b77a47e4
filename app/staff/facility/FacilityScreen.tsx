import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useFacility } from '@/hooks/account';
import { useUpdateFacility } from '@/hooks/facility';
import { useForm } from '@/hooks/useForm';

export default function FacilityScreen({ navigation }: ScreenProps<'StaffFacility'>): ReactElement {
  const facility = useFacility();
  return (
    <Page title="Facility" line="The name that members see." ghost="Gym">
      <Loaded query={facility}>
        {({ name }) => <NameForm name={name ?? ''} onSaved={navigation.goBack} />}
      </Loaded>
    </Page>
  );
}

function NameForm({ name, onSaved }: { name: string; onSaved: () => void }): ReactElement {
  const form = useForm(useUpdateFacility(), { name }, { onSaved: () => onSaved() });
  return (
    <>
      <Field
        label="Facility name"
        autoCapitalize="words"
        {...form.field('name')}
        onSubmitEditing={form.submit}
      />
      <Notice kind="error" message={form.message} />
      <Button label="Save" busyLabel="Saving" busy={form.busy} onPress={form.submit} />
      <DiscardGuard unsaved={form.unsaved} />
    </>
  );
}

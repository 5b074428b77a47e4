import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { RequestableRole } from '@/domain/rules/roles';
import { useMe, useUpdateMe } from '@/hooks/account';
import { useForm } from '@/hooks/useForm';
import { RoleChoices } from './RoleChoices';

export function RolesScreen({ navigation }: ScreenProps<'Roles'>): ReactElement {
  const query = useMe();
  const form = useForm(
    useUpdateMe(),
    { requestedRoles: [] as RequestableRole[] },
    {
      check: ({ requestedRoles }) =>
        requestedRoles.length === 0 ? { requestedRoles: 'Pick a role to add.' } : {},
      onSaved: ({ childIds }): void => {
        if (form.values.requestedRoles.includes('parent') && childIds.length === 0)
          navigation.replace('AddChild');
        else navigation.goBack();
      },
    },
  );
  return (
    <Page
      title="Ask for a role"
      line="Pick all that fit."
      ghost="Role"
      footer={query.data && <Button label="Save" busyLabel="Saving" busy={form.busy} onPress={form.submit} />}
    >
      <Loaded query={query}>
        {(me) => (
          <RoleChoices
            me={me}
            chosen={form.values.requestedRoles}
            onChange={(chosen) => form.set('requestedRoles', chosen)}
            error={form.errors.requestedRoles}
          />
        )}
      </Loaded>
      <Notice kind="error" message={form.message} />
    </Page>
  );
}

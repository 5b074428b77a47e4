import type { ReactElement } from 'react';
import { CURRENT_PASSWORD_FIELD, NEW_PASSWORD_FIELD } from '@/app/entry/fields';
import type { ScreenProps } from '@/app/navigation/types';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useChangePassword } from '@/hooks/account';
import { useForm } from '@/hooks/useForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const change = useChangePassword();
  const form = useForm(change, { currentPassword: '', password: '' });
  return (
    <Page title="Change password" line="Your other devices will be signed out." ghost="Key">
      {change.isSuccess ? (
        <EmptyState
          icon="checkmark-circle"
          iconTone="good"
          title="Password changed"
          action={{ label: 'Done', variant: 'black', onPress: navigation.goBack }}
        />
      ) : (
        <>
          <Field label="Current password" {...CURRENT_PASSWORD_FIELD} {...form.field('currentPassword')} />
          <Field
            label="New password"
            {...NEW_PASSWORD_FIELD}
            {...form.field('password')}
            onSubmitEditing={form.submit}
          />
          <Notice kind="error" message={form.message} />
          <Button
            label="Change password"
            busyLabel="Changing password"
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      )}
    </Page>
  );
}

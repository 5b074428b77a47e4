import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useEnter } from '@/hooks/account';
import { useForm } from '@/hooks/useForm';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from './fields';

export function ResetPasswordScreen(): ReactElement {
  const form = useForm(useEnter('resetPassword'), { email: '', code: '', password: '' });
  return (
    <Page
      title="Reset your password"
      line="Ask the front desk for a reset code."
      ghost="Reset"
      footer={
        <Button label="Set password" busyLabel="Setting password" busy={form.busy} onPress={form.submit} />
      }
    >
      <Field {...EMAIL_FIELD} {...form.field('email')} />
      <Field
        label="Reset code"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('code')}
      />
      <Field
        label="New password"
        {...NEW_PASSWORD_FIELD}
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      <Notice kind="error" message={form.message} />
    </Page>
  );
}

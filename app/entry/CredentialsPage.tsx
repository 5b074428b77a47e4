import { type ReactElement, type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useEnter } from '@/hooks/account';
import { useForm } from '@/hooks/useForm';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD } from './fields';
import { ArrivalNotice } from './ArrivalNotice';

const WAYS_IN = {
  signIn: {
    header: { title: 'Welcome back', line: 'Your teams, games and pass are waiting.', ghost: 'Hello' },
    button: { label: 'Sign in', busyLabel: 'Signing in' },
    password: CURRENT_PASSWORD_FIELD,
  },
  signUp: {
    header: { title: 'Create your account', line: 'It’s free. Parents, use your own email.', ghost: 'Join' },
    button: { label: 'Create account', busyLabel: 'Creating account' },
    password: NEW_PASSWORD_FIELD,
  },
};

interface Props {
  way: keyof typeof WAYS_IN;
  /** Links under the form. */
  children: ReactNode;
}

export function CredentialsPage({ way, children }: Props): ReactElement {
  const { header, button, password } = WAYS_IN[way];
  const form = useForm(useEnter(way), { email: '', password: '' });
  const passwordInput = useRef<TextInput>(null);
  return (
    <Page tall {...header} footer={<Button {...button} busy={form.busy} onPress={form.submit} />}>
      <ArrivalNotice />
      <Field
        {...EMAIL_FIELD}
        {...form.field('email')}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <Field
        ref={passwordInput}
        label="Password"
        enterKeyHint="go"
        {...password}
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      <Notice kind="error" message={form.message} />
      {children}
    </Page>
  );
}

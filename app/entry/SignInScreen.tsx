import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { CredentialsPage } from './CredentialsPage';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  return (
    <CredentialsPage way="signIn">
      <Row justify="space-between">
        <TextButton label="Locked out?" onPress={() => navigation.navigate('ResetPassword')} />
        <TextButton label="I’m new here" onPress={() => navigation.replace('SignUp')} />
      </Row>
    </CredentialsPage>
  );
}

import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { CredentialsPage } from './CredentialsPage';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  return (
    <CredentialsPage way="signUp">
      <Row>
        <TextButton label="I have an account" onPress={() => navigation.replace('SignIn')} />
      </Row>
    </CredentialsPage>
  );
}

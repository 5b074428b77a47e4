import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WelcomeArt } from '@/components/ui/WelcomeArt';
import { Wordmark } from '@/components/ui/Wordmark';
import { ArrivalNotice } from './ArrivalNotice';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <Page>
      {useIsFocused() && <StatusBar style="dark" />}
      <Wordmark />
      <WelcomeArt />
      <Text variant="display">{'Get your team\non the court'}</Text>
      <Text>Tournaments, schedules and your pass, in one place.</Text>
      <ArrivalNotice />
      <Stack>
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <Button label="Create account" variant="pale" onPress={() => navigation.navigate('SignUp')} />
      </Stack>
    </Page>
  );
}

import { type InitialState, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { PushListener } from '@/app/notifications/PushListener';
import { usePendingLink } from '@/stores/pendingLink';
import { useSignIn } from '@/stores/signIn';
import { appearance } from './appearance';
import { memberLinks, memberStateFor } from './links';
import { memberScreens } from './routes';
import { ScreenStack } from './ScreenStack';
import { Tabs } from './Tabs';
import type { Routes } from './types';
import { useProfileDetour } from './useProfileDetour';

const SCREENS = { Tabs: { title: 'Home', component: Tabs }, ...memberScreens };

/** Where a sign-in lands. After a restart it is undefined, and the link that started the app decides. */
function landing(): InitialState | undefined {
  const { arrival } = useSignIn.getState();
  if (!arrival) return undefined;
  const { routes } = memberStateFor(usePendingLink.getState().path ?? '');
  const beneath = routes.filter(({ name }) => name !== 'FinishProfile');
  return { routes: arrival.profileComplete ? beneath : [...beneath, { name: 'FinishProfile' }] };
}

export function MemberNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  const [initialState] = useState(landing);
  const [ready, setReady] = useState(false);
  useProfileDetour(navigation, ready);
  return (
    <NavigationContainer
      ref={navigation}
      {...appearance}
      linking={memberLinks}
      initialState={initialState}
      onReady={() => setReady(true)}
    >
      <ScreenStack screens={SCREENS} />
      <PushListener />
    </NavigationContainer>
  );
}

import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { usePendingLink } from '@/stores/pendingLink';
import { useSignIn } from '@/stores/signIn';
import { appearance } from './appearance';
import { memberLinks, memberStateFor } from './links';
import { memberScreens } from './routes';
import { ScreenStack } from './ScreenStack';
import { Tabs } from './Tabs';

const SCREENS = { Tabs: { title: 'Home', component: Tabs }, ...memberScreens };

/** Where a sign-in lands. After a restart it is undefined, and the link that started the app decides. */
function landing(): InitialState | undefined {
  if (!useSignIn.getState().arrival) return undefined;
  const { path } = usePendingLink.getState();
  return (path ? memberStateFor(path) : undefined) ?? { routes: [{ name: 'Tabs' }] };
}

export function MemberNavigator(): ReactElement {
  const [initialState] = useState(landing);
  return (
    <NavigationContainer
      {...appearance}
      linking={memberLinks}
      initialState={initialState}
      onReady={() => usePendingLink.setState({ path: null })}
    >
      <ScreenStack screens={SCREENS} />
    </NavigationContainer>
  );
}

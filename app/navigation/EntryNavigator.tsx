import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { createCache } from '@/services/cache';
import { useSignIn } from '@/stores/signIn';
import { appearance } from './appearance';
import { entryLinks } from './links';
import { entryScreens } from './routes/entry';
import { ScreenStack } from './ScreenStack';

const WELCOME = { routes: [{ name: 'Welcome' }] };
const SIGN_IN = { routes: [...WELCOME.routes, { name: 'SignIn' }] };

/** The app for someone who is not signed in. */
export function EntryNavigator(): ReactElement {
  const [cache] = useState(() => createCache(null));
  const ended = useSignIn((signIn) => signIn.ended);
  return (
    <QueryClientProvider client={cache}>
      <NavigationContainer
        key={ended}
        {...appearance}
        linking={entryLinks}
        initialState={ended === null ? undefined : ended === 'expired' ? SIGN_IN : WELCOME}
      >
        <ScreenStack screens={entryScreens} />
      </NavigationContainer>
    </QueryClientProvider>
  );
}

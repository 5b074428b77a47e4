import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Column } from '@/components/ui/Column';
import { useFonts } from '@/components/ui/useFonts';
import { watchConnection } from '@/services/reachability';
import { usePendingLink } from '@/stores/pendingLink';
import { useProfileDraft } from '@/stores/profileDraft';
import { useSignIn } from '@/stores/signIn';
import { AccountCache } from './AccountCache';
import { EntryNavigator } from './navigation/EntryNavigator';
import { MemberNavigator } from './navigation/MemberNavigator';

void preventAutoHideAsync();
// This takes the tabs that are not showing out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const SAVED_STORES = [useSignIn, usePendingLink, useProfileDraft];

export function App(): ReactElement | null {
  const [restored, setRestored] = useState(false);
  const ready = useFonts() && restored;
  const session = useSignIn((signIn) => signIn.session);

  useEffect(() => {
    void Promise.all(SAVED_STORES.map((store) => store.persist.rehydrate())).then(() => setRestored(true));
    return watchConnection();
  }, []);
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <Column>
        {session ? (
          <AccountCache key={session.token} session={session}>
            <MemberNavigator />
          </AccountCache>
        ) : (
          <EntryNavigator />
        )}
      </Column>
    </SafeAreaProvider>
  );
}

import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createCache, refreshTopics, savedCacheOptions } from '@/services/cache';
import { openSocket } from '@/services/socket';
import { onReconnect } from '@/stores/connection';
import { type Session, setStaffRefused, useSignIn } from '@/stores/signIn';
import { DeskUpkeep } from './pass/DeskUpkeep';

/** One sign-in's cache, kept fresh by the socket. Its children draw once the saved reads are back. */
export function AccountCache({ session, children }: { session: Session; children: ReactNode }): ReactElement {
  const [cache] = useState(() => createCache(useSignIn.getState().arrival));
  const [saving] = useState(() => savedCacheOptions(session));
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    const refreshAll = (): void => void cache.invalidateQueries({}, { cancelRefetch: false });
    const stopWaiting = onReconnect(refreshAll);
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const closeSocket = openSocket(session.token, {
      onConnect: refreshAll,
      onChanged: (topics) =>
        void refreshTopics(cache, topics).then(() => topics.includes('me') && setStaffRefused(false)),
    });
    return () => {
      stopWaiting();
      foreground.remove();
      closeSocket();
      cache.clear();
    };
  }, [cache, session.token]);

  const show = (): void => setRestored(true);
  return (
    <PersistQueryClientProvider client={cache} persistOptions={saving} onSuccess={show} onError={show}>
      {restored && children}
      {restored && <DeskUpkeep />}
    </PersistQueryClientProvider>
  );
}

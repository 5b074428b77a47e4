import { type NavigationContainerRef, type Route, StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useProfileState } from '@/hooks/account';
import { usePendingLink } from '@/stores/pendingLink';
import { useProfileDraft } from '@/stores/profileDraft';
import { answerProfileRequest, useProfilePrompt } from '@/stores/profilePrompt';
import { memberPathFor, memberStateFor } from './links';
import type { Routes } from './types';

type Navigation = NavigationContainerRef<Routes>;

const PAGES = 'FinishProfile';

const stackOf = (navigation: Navigation): Route<string>[] => navigation.getRootState()?.routes ?? [];

const showsPages = (navigation: Navigation): boolean =>
  stackOf(navigation).some(({ name }) => name === PAGES);

/** The topmost screen that is neither a tab nor the profile pages. */
const openScreen = (navigation: Navigation): Route<string> | undefined =>
  stackOf(navigation)
    .slice(1)
    .filter(({ name }) => name !== PAGES)
    .pop();

/** A restart on the profile pages forgets the screen under them, so it is put back from its saved link. */
function restoreInterrupted(navigation: Navigation): void {
  const { path } = usePendingLink.getState();
  if (!path) return;
  const open = showsPages(navigation);
  if (!open) usePendingLink.setState({ path: null });
  if (openScreen(navigation)) return;
  const beneath = memberStateFor(path).routes.filter(({ name }) => name !== PAGES);
  navigation.resetRoot({ routes: open ? [...beneath, { name: PAGES }] : beneath });
}

/** Opens the profile pages over whatever is showing, and resumes what they interrupted however they close. */
export function useProfileDetour(navigation: Navigation, ready: boolean): void {
  const { status } = useProfileState();
  const dismissed = useProfileDraft((draft) => draft.dismissed);
  const actionWaiting = useProfilePrompt((prompt) => prompt.resume !== null);
  const wanted = actionWaiting || (status === 'incomplete' && !dismissed);

  const onClosed = useEffectEvent(() => {
    if (status === 'incomplete') useProfileDraft.setState({ dismissed: true });
    answerProfileRequest(status === 'complete');
  });

  useEffect(() => {
    if (!ready) return undefined;
    let open = showsPages(navigation);
    const stopListening = navigation.addListener('state', () => {
      const wasOpen = open;
      open = showsPages(navigation);
      const interrupted = openScreen(navigation);
      const path = open && interrupted ? memberPathFor(interrupted) : null;
      if (path !== usePendingLink.getState().path) usePendingLink.setState({ path });
      if (wasOpen && !open) onClosed();
    });
    restoreInterrupted(navigation);
    return stopListening;
  }, [navigation, ready]);

  useEffect(() => {
    if (ready && wanted && !showsPages(navigation)) navigation.dispatch(StackActions.push(PAGES));
  }, [navigation, ready, wanted]);
}

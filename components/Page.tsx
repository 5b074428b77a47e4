import { type ComponentProps, createContext, type ReactElement, use } from 'react';
import { OFFLINE } from '@/services/ApiError';
import { useOnline } from '@/stores/connection';
import type { HeaderProps } from './ui/Header';
import { Notice } from './ui/Notice';
import type { PageProps } from './ui/PageFrame';
import { Screen } from './ui/Screen';

/** The way back from the current screen. The navigator provides it. */
export const BackLink = createContext<HeaderProps['back']>(undefined);

/** What every page gets without asking: its named back link and the offline banner. */
export function usePageChrome(): Pick<PageProps, 'back' | 'banner'> {
  const online = useOnline();
  return { back: use(BackLink), banner: !online && <Notice kind="waiting" message={OFFLINE.message} /> };
}

export function Page(props: ComponentProps<typeof Screen>): ReactElement {
  return <Screen {...usePageChrome()} {...props} />;
}

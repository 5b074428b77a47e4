import {
  getStateFromPath,
  getPathFromState,
  type NavigationState,
  type PartialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { usePendingLink } from '@/stores/pendingLink';
import { memberScreens } from './routes';
import { entryScreens } from './routes/entry';
import { tabScreens } from './routes/tabs';
import type { Routes } from './types';

type Links = LinkingOptions<Routes>;

const base = Platform.OS === 'web' ? { path: 'app' } : {};
const prefixes = ['tipoff://', createURL('/')];

function pathsOf(screens: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
}

// The first screen lies under whatever a link opens, so there is always a way back.
const memberConfig: Links['config'] = {
  ...base,
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(tabScreens) }, ...pathsOf(memberScreens) },
};
const entryConfig: Links['config'] = { ...base, initialRouteName: 'Welcome', screens: pathsOf(entryScreens) };

/** A path that names no member's screen leads to Home. */
export function memberStateFor(path: string): PartialState<NavigationState> {
  return getStateFromPath(path, memberConfig) ?? { routes: [{ name: 'Tabs' }] };
}

export function memberPathFor(route: { name: string; params?: object }): string {
  return getPathFromState({ routes: [route] }, memberConfig);
}

export const memberLinks: Links = { prefixes, config: memberConfig, getStateFromPath: memberStateFor };

/** Signed out, a member's link is kept for after sign-in. */
export const entryLinks: Links = {
  prefixes,
  config: entryConfig,
  getStateFromPath: (path, config) => {
    if (memberStateFor(path).routes.length > 1) usePendingLink.setState({ path });
    return getStateFromPath(path, config);
  },
};

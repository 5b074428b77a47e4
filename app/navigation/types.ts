import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes } from './routes/account';
import type { BookingRoutes } from './routes/bookings';
import type { DeskRoutes } from './routes/desk';
import type { EntryRoutes } from './routes/entry';
import type { FamilyRoutes } from './routes/family';
import type { ScheduleRoutes } from './routes/schedule';
import type { TeamRoutes } from './routes/teams';

export type TabName = 'Tournaments' | 'Schedule' | 'Home' | 'Teams' | 'Account';

export type MemberRoutes = AccountRoutes &
  BookingRoutes &
  DeskRoutes &
  FamilyRoutes &
  ScheduleRoutes &
  TeamRoutes;

/** Every screen, with its params. A tab opens with `navigation.popTo('Tabs', { screen: 'Teams' })`. */
export type Routes = MemberRoutes &
  EntryRoutes & { Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined };

/** The screens that need no params. */
export type PlainRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

/** A screen's `route` and `navigation`. A tab takes `ScreenProps<'Tabs'>`. */
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export interface ScreenEntry<Name extends keyof Routes> {
  /** What back links and the browser's tab call it. */
  title: string;
  /** Under `tipoff://` and `/app/`. Params that it does not name travel in the query, as text. */
  path: string;
  /** A staff screen is `lazy(() => import(…))`, which keeps it out of the first web load. */
  component: ComponentType<ScreenProps<Name>>;
  staffOnly?: true;
}

export type Screens<Subject> = { [Name in keyof Subject & keyof Routes]: ScreenEntry<Name> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types every useNavigation()
    interface RootParamList extends Routes {}
  }
}

import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BackLink, Page } from '@/components/Page';
import { Spinner } from '@/components/ui/Spinner';
import { reportCrash } from '@/services/crashReports';
import { ScreenFault } from './ScreenFault';
import { StaffOnly } from './StaffOnly';
import type { ScreenEntry } from './types';

const Stack = createNativeStackNavigator();

interface Props {
  /** The first is where the stack starts. */
  screens: Record<string, Pick<ScreenEntry<never>, 'title' | 'staffOnly'> & { component: unknown }>;
}

/** Gives each screen its back link, its staff guard and a net for its faults. */
export function ScreenStack({ screens }: Props): ReactElement {
  const titleOf = (route: Route<string>): string =>
    getFocusedRouteNameFromRoute(route) ?? screens[route.name]?.title ?? route.name;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, navigation, children }) => {
        const { routes } = navigation.getState();
        const previous = routes[routes.findIndex(({ key }) => key === route.key) - 1];
        const loading = (
          <Page title={titleOf(route)}>
            <Spinner />
          </Page>
        );
        return (
          <BackLink value={previous && { label: titleOf(previous), onPress: () => navigation.goBack() }}>
            <ErrorBoundary FallbackComponent={ScreenFault} onError={reportCrash}>
              <Suspense fallback={loading}>
                {screens[route.name]?.staffOnly ? <StaffOnly>{children}</StaffOnly> : children}
              </Suspense>
            </ErrorBoundary>
          </BackLink>
        );
      }}
    >
      {Object.entries(screens).map(([name, { title, component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}

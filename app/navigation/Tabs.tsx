import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { TabBar } from '@/components/ui/TabBar';
import { tabScreens } from './routes/tabs';

const Tab = createBottomTabNavigator();
const TABS = Object.entries(tabScreens);
const ICONS = Object.fromEntries(TABS.map(([name, { icon }]) => [name, icon]));

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={ICONS} />}
    >
      {TABS.map(([name, { component }]) => (
        <Tab.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

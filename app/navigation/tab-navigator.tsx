import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from './tab-bar';

const { Navigator, Screen } = createBottomTabNavigator();

export const TabScreen = Screen;

export function TabNavigator({ children }: { children: ReactNode }): ReactNode {
  return (
    <Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {children}
    </Navigator>
  );
}

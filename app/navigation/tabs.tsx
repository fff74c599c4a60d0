import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { Role } from '@shared/rules/profile';
import type { ReactNode } from 'react';
import { tabsOf } from '@/lib/navigation';
import Home from '@/screens/customer/home';
import { later } from './later';
import { Scene } from './scene';
import { TabBar } from './tab-bar';

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs({ role }: { role: Role }): ReactNode {
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabsOf[role].map((name) => (
        <Screen key={name} name={name} component={name === 'home' ? Home : later(name)} />
      ))}
    </Navigator>
  );
}

import type { Role } from '@shared/rules/profile';
import type { ReactNode } from 'react';
import { tabsOf } from '@/lib/navigation';
import Home from '@/screens/customer/home';
import { later } from './later';
import { TabNavigator, TabScreen } from './tab-navigator';

export function Tabs({ role }: { role: Role }): ReactNode {
  return (
    <TabNavigator>
      {tabsOf[role].map((name) => (
        <TabScreen key={name} name={name} component={name === 'home' ? Home : later(name)} />
      ))}
    </TabNavigator>
  );
}

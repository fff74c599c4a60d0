import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Scene } from './scene';
import { TabBar } from './tab-bar';

/** The phone's tabs bring animation, header and list code that the web would download before Home and never run. */
export function TabNavigator({ children }: { children: ReactNode }): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
    screenLayout: (screen) => <Scene>{screen.children}</Scene>,
  });
  const [opened, setOpened] = useState([state.index]);
  if (!opened.includes(state.index)) setOpened([...opened, state.index]);
  return (
    <NavigationContent>
      {/* The bar is drawn last but reached first: the Tab key never gets past a list that keeps loading. */}
      <View style={{ flex: 1, flexDirection: 'column-reverse' }}>
        <TabBar state={state} navigation={navigation} />
        <View style={{ flex: 1 }}>
          {state.routes.map(({ key }, index) => opened.includes(index) && descriptors[key]?.render())}
        </View>
      </View>
    </NavigationContent>
  );
}

export const TabScreen = createNavigatorFactory(TabNavigator)().Screen;

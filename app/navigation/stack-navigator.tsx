import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  type NavigatorTypeBagBase,
  type ParamListBase,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StackView } from './stack-view';

interface Options {
  children: ReactNode;
  screenLayout: (screen: { children: ReactElement }) => ReactElement;
}

// The spec's libraries hold no stack navigator, so this one joins React Navigation's router to a view.
function StackNavigator(options: Options): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(StackRouter, options);
  const scenes = state.routes.map(({ key }) => ({
    key,
    content: descriptors[key]?.render(),
    pop: (count: number) =>
      navigation.dispatch({ ...StackActions.pop(count), source: key, target: state.key }),
  }));
  return (
    <NavigationContent>
      <StackView scenes={scenes} />
    </NavigationContent>
  );
}

interface StackTypes extends NavigatorTypeBagBase {
  ParamList: ParamListBase;
  NavigatorID: undefined;
  Navigator: typeof StackNavigator;
}

export const RootStack: TypedNavigator<StackTypes> = createNavigatorFactory(StackNavigator)();

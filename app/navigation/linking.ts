import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { stackOf, tabsOf, type RootParams } from '@/lib/navigation';

const pathsByName = (names: readonly string[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, name]));

const stackPaths = {
  ...pathsByName(Object.values(stackOf).flat()),
  phone: 'sign-in',
  tracking: 'tracking/:requestId',
  'request-detail': 'requests/:requestId',
  'call-detail': 'calls/:callId',
  job: 'jobs/:requestId',
  dispatch: 'dispatch/:requestId',
};

/** The web app's addresses: /app/ and the screen's name. */
export const linking: LinkingOptions<RootParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    // An address opened directly still has the tabs to go back to.
    initialRouteName: 'tabs',
    screens: { tabs: { screens: pathsByName(Object.values(tabsOf).flat()) }, ...stackPaths },
  },
};

import { runInThisContext } from 'node:vm';
import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import WebSocket from 'ws';

// The presets have no network, so Node's own is put in its place.
Object.assign(globalThis, { WebSocket, fetch: runInThisContext('fetch') });

configure({ asyncUtilTimeout: 20_000 });

// The presets describe a phone whose text is set to 200%.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Replies and socket messages arrive when they will, so no `act` can wrap them.
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) reportError(message, ...rest);
};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Each part becomes a host element of the same name, whose props a test can read.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual<typeof import('react')>('react');
  const part = (name: string) =>
    class MapPart extends Component {
      animateToRegion = jest.fn();
      override render = () => createElement(name, this.props);
    };
  return {
    __esModule: true,
    default: part('MapView'),
    Marker: part('Marker'),
    Polygon: part('Polygon'),
    Polyline: part('Polyline'),
  };
});

// Nothing is measured without a screen, so a list is told its sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(740),
    measureFirstChildLayout: box(740),
    measureItemLayout: box(100),
  };
});

// There is no UI thread here, so gestures run on their library's stand-in, and nothing is animated.
// Reanimated's own stand-in does no more than this one, but loads the whole library: a third of all compile time.
jest.requireActual('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => ({ scheduleOnRN: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  default: { createAnimatedComponent: (component: unknown) => component },
  cancelAnimation: jest.fn(),
  setGestureState: jest.fn(),
  useAnimatedReaction: jest.fn(),
  useEvent: jest.fn(),
  useSharedValue: () => ({ set: jest.fn() }),
  withDecay: jest.fn(),
}));

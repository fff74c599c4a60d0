import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text, TurboModuleRegistry } from 'react-native';
import { ErrorBoundary } from '@/components/error-boundary';
import { reportCrash, startCrashReports } from '@/lib/crash-reports';

// Firebase's own JavaScript runs here. Only its native modules are stood in for.
const recordErrorPromise = jest.fn(
  async (_report: { message: string; frames: { fn: string }[] }) => undefined,
);
const nativeModules: Record<string, object> = {
  NativeRNFBTurboApp: {
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
    FIREBASE_RAW_JSON: '{}',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  NativeRNFBTurboCrashlytics: {
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    setAttribute: async () => null,
    recordErrorPromise,
  },
};

const PERSONAL = 'Cannot show +918123456789\n    at Sample Road, Pune: my brakes failed';
const phoneHandler = jest.fn();
let broken = true;

function Fragile() {
  if (broken) throw new TypeError(PERSONAL);
  return <Text>Home</Text>;
}

async function expectCleanReport(thrower: string) {
  await waitFor(() => expect(recordErrorPromise).toHaveBeenCalledTimes(1));
  const [report] = recordErrorPromise.mock.calls[0]!;
  expect(report.message).toBe('TypeError');
  expect(report.frames[0]?.fn).toContain(thrower);
  expect(JSON.stringify(report)).not.toMatch(/8123456789|Sample Road|brakes/);
}

beforeAll(() => {
  // Without the Firebase files nothing is linked, and reporting does nothing.
  reportCrash(new Error('Before Crashlytics'));

  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (nativeModules[name] as any) ?? get(name));
  ErrorUtils.setGlobalHandler(phoneHandler);
  startCrashReports();
});

beforeEach(() => void recordErrorPromise.mockClear());

test('a screen that fails is reported without its words, and there is a way back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  await expectCleanReport('Fragile');
  quiet.mockRestore();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  expect(screen.getByText('Home')).toBeTruthy();
});

test('an uncaught error reaches Crashlytics and the phone’s own handler without its words', async () => {
  const failInTimer = () => new TypeError(PERSONAL);
  ErrorUtils.getGlobalHandler()(failInTimer(), true);
  await expectCleanReport('failInTimer');
  await waitFor(() =>
    expect(phoneHandler).toHaveBeenCalledWith(expect.objectContaining({ message: 'TypeError' }), true),
  );
});

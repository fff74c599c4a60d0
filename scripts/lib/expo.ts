import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { inProject } from './project';

/** Runs Expo's command line in app/, with no call to Expo's own services. */
export async function expo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const child = spawn(process.execPath, [inProject('node_modules/expo/bin/cli'), ...args], {
    cwd: inProject('app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
  const [code] = await once(child, 'exit');
  if (code) throw new Error(`expo ${args.join(' ')} failed`);
}

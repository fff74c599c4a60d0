import { Command } from 'commander';
import { systemClock } from '../core/clock';
import { liveConfig } from '../operations/live-config';
import { settings } from '../operations/settings';
import { smsGateway } from '../operations/sms-gateway';
import { closeOnSignal } from './close-on-signal';

const describeSettings = (): string =>
  Object.entries(settings.shape)
    .map(([name, setting]) => {
      const { success, data } = setting.safeParse(undefined);
      const usual = data === undefined ? '' : ` (default: ${data})`;
      return `  ${name.padEnd(22)}${success ? '' : 'Required. '}${setting.description}${usual}`;
    })
    .join('\n');

export const serveCommand = new Command('serve')
  .description('run the live service, configured by environment variables')
  .addHelpText('after', () => `\nEnvironment:\n${describeSettings()}`)
  .action(async () => {
    const { config, gateway } = liveConfig(process.env);
    const { buildServer } = await import('../build-server');
    const server = await buildServer(config, { clock: systemClock, sms: smsGateway(gateway) });
    closeOnSignal(server);
    server.services.log.child({}, { level: 'info' }).info({ url: server.url }, 'Listening');
  });

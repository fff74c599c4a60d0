import { expect, test } from 'vitest';
import { liveConfig } from '../../server/operations/live-config';

const good = {
  DATABASE_URL: 'postgres://roadside@localhost/roadside',
  ROADSIDE_SECRET: 'q3Vb8mZx1Lw7Rk5Tn2Yc9Hd4Jf6Gs0Pa',
  SMS_GATEWAY_URL: 'https://sms.example/send',
  SUPPORT_PHONE: '+91 20 0000 0000',
  PROXY_HOPS: '1',
};

test('behind a proxy, plain HTTP stays on loopback', () => {
  expect(liveConfig(good).config).toMatchObject({ host: '127.0.0.1', proxyHops: 1, rateLimits: true });
});

test('an environment file’s blanks and carriage returns change nothing', () => {
  const saved = Object.entries({ ...good, PORT: '' }).map(([name, value]) => [name, `${value}\r`]);
  expect(liveConfig(Object.fromEntries(saved))).toEqual(liveConfig(good));
});

test.for([
  'postgres://db.example/roadside?sslmode=verify-full',
  'postgres://[::1]/roadside',
  'postgres:///roadside?host=/run/postgresql',
])('the database may be %s', (url) => {
  expect(liveConfig({ ...good, DATABASE_URL: url }).config.database).toEqual({ kind: 'postgres', url });
});

test.for([
  ['DATABASE_URL', 'postgres://db.example/roadside', 'sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://db.example/roadside?sslmode=no-verify', 'sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://localhost/roadside?host=db.example', 'sslmode=verify-full'],
  ['DATABASE_URL', 'mysql://localhost/roadside', 'postgres://'],
  ['ROADSIDE_SECRET', 'short', '32 random characters'],
  ['ROADSIDE_SECRET', 'a'.repeat(64), '32 random characters'],
  ['SMS_GATEWAY_URL', 'http://sms.example/send', 'https://'],
  ['PROXY_HOPS', '0', 'TLS is not set up'],
  ['TLS_KEY_FILE', 'no-such-file.pem', 'cannot be read'],
  ['PORT', 'eighty', 'whole number'],
])('%s=%s is refused', ([name, value, cause]) => {
  expect(() => liveConfig({ ...good, [name!]: value })).toThrow(cause);
});

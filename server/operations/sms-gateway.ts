import type { SmsSender } from '../core/sms';

// Under the app's own 15 s, so that the person is told why no code came.
const TIMEOUT_MS = 10_000;

/** Posts `{to, template, text}` as JSON; any 2xx reply means that the gateway took it. */
export const smsGateway = ({ url, token }: { url: string; token?: string }): SmsSender => ({
  async send({ to, template, text }) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ to, template, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw Object.assign(new Error('The SMS gateway refused'), { code: response.status });
  },
});

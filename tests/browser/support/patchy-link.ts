import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type { Page } from 'playwright-core';
import { onTestFinished } from 'vitest';

/** A phone's connection to the test's server, for calls and the socket alike. Open the app at its `url`. */
export async function patchyLink(server: { url: string }) {
  const sockets = new Set<Socket>();
  let isCut = false;
  let delayMs = 0;

  function relay(from: Socket, to: Socket) {
    let queue = Promise.resolve();
    const later = (step: () => unknown) => {
      const due = new Promise((resolve) => setTimeout(resolve, delayMs));
      queue = queue.then(() => due).then(() => void step());
    };
    sockets.add(from);
    from.on('data', (bytes) => later(() => to.write(bytes)));
    from.on('close', () => (sockets.delete(from), later(() => to.end())));
    from.on('error', () => undefined);
  }

  const proxy = createServer((phone) => {
    if (isCut) return void phone.destroy();
    const upstream = connect(Number(new URL(server.url).port), '127.0.0.1');
    relay(phone, upstream);
    relay(upstream, phone);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function cut() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => (cut(), void proxy.close()));

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    cut,
    restore: () => void (isCut = false),
    /** Holds everything back this long, each way. */
    slow: (ms: number) => void (delayMs = ms),
  };
}

/** The next such POST reaches the server, and its reply never comes back. `onSaved` runs in between. */
export async function loseNextReply(page: Page, path: RegExp, onSaved?: () => unknown): Promise<void> {
  let lost = false;
  await page.route(path, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await onSaved?.();
    await route.abort();
  });
}

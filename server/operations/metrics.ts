import { count, eq, min } from 'drizzle-orm';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND_MS } from '@shared/rules/india-time';
import { eventsMissed } from '../core/bus';
import type { Core } from '../core/core';
import type { Download } from '../core/http/handlers';
import { audiences, type Hub } from '../realtime/hub';
import { serviceRequests } from '../requests/tables';

/** Starts measuring, and returns the function that answers a scrape. */
export function collectMetrics(needs: Core & { hub: Hub }): () => Promise<Download> {
  const { db, bus, clock, log, hub, routeWatchers } = needs;
  const register = new Registry();
  const metric = (name: string, help: string) => ({ name: `roadside_${name}`, help, registers: [register] });
  collectDefaultMetrics({ register });

  const durations = new Histogram({
    ...metric('http_request_duration_seconds', 'Time to answer, by route and status'),
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
  });
  const gaps = new Counter(metric('event_gaps_total', 'Times that this instance may have missed events'));
  const sockets = new Gauge(metric('sockets', 'Signed-in sockets on this instance'));
  const databaseUp = new Gauge(metric('database_up', '1 when the database answered this scrape'));
  const waiting = new Gauge(metric('queue_length', 'Unassigned requests in the whole service'));
  const longestWait = new Gauge(metric('queue_oldest_seconds', 'The age of the oldest unassigned request'));

  routeWatchers.push(
    ({ route, status, durationMs }) => void durations.observe({ route, status }, durationMs / SECOND_MS),
  );
  bus.subscribe(eventsMissed, () => gaps.inc());

  async function measureQueue(): Promise<void> {
    const [queue] = await db
      .select({ length: count(), since: min(serviceRequests.createdAt) })
      .from(serviceRequests)
      .where(eq(serviceRequests.status, 'requested'));
    waiting.set(queue?.length ?? 0);
    longestWait.set(queue?.since ? (clock.now() - queue.since.getTime()) / SECOND_MS : 0);
    databaseUp.set(1);
  }

  return async () => {
    sockets.set(hub.peersOf(audiences.everyone).size);
    await measureQueue().catch((err: unknown) => {
      log.warn({ err }, 'The queue could not be measured');
      databaseUp.set(0);
    });
    return { type: register.contentType, body: await register.metrics() };
  };
}

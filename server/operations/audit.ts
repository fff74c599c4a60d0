import { desc, eq, getTableColumns, lt } from 'drizzle-orm';
import type { Page, PageQuery } from '@shared/api/fields';
import type { AuditEntry } from '@shared/api/operations';
import type { Core } from '../core/core';
import { pageBySeq, seqBefore } from '../core/database/paging';
import type { RouteWatcher } from '../core/http/handlers';
import { profiles } from '../profiles/tables';
import { auditEntries } from './tables';

// The log outlives deleted accounts, so it keeps only fields that say nothing of a person.
const KEPT_FIELDS = new Set(
  'status outcome mechanicId replaces verified regionId vehicleTypes active role now assignments'.split(' '),
);
const READING_OR_OWN_AFFAIRS = /^GET | \/(me|notifications?)\b|\/(preview|find)$/;

type Action = Pick<AuditEntry, 'actorId' | 'action' | 'subjectId'> & { input: unknown };

export async function audit({ db, clock }: Core, { input, ...action }: Action): Promise<void> {
  const detail = Object.fromEntries(Object.entries(input ?? {}).filter(([name]) => KEPT_FIELDS.has(name)));
  await db.insert(auditEntries).values({ ...action, detail, at: new Date(clock.now()) });
}

/** Watching the routes, rather than being called by them, means that no new route can forget it. */
export const auditOperators =
  (core: Core): RouteWatcher =>
  ({ profile, route, status, params, body, reply }) => {
    if (profile?.role !== 'operator' || status >= 300 || READING_OR_OWN_AFFAIRS.test(route)) return undefined;
    const subjectId = (Object.values(params)[0] ?? (reply as { id?: string } | undefined)?.id)?.toString();
    return audit(core, { actorId: profile.id, action: route, subjectId: subjectId ?? null, input: body });
  };

export async function auditLog({ db }: Core, query: PageQuery): Promise<Page<AuditEntry>> {
  const rows = await db
    .select({ ...getTableColumns(auditEntries), actorName: profiles.name })
    .from(auditEntries)
    .leftJoin(profiles, eq(profiles.id, auditEntries.actorId))
    .where(lt(auditEntries.seq, seqBefore(query)))
    .orderBy(desc(auditEntries.seq))
    .limit(query.limit + 1);
  return pageBySeq(rows, query, ({ seq: _, at, ...entry }) => ({ ...entry, at: at.toISOString() }));
}

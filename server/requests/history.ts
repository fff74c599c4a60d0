import { and, sql, type SQL } from 'drizzle-orm';
import type { HistoryCounts, HistoryFilter, historyRoutes } from '@shared/api/history';
import type { Profile } from '@shared/api/profiles';
import type { ServiceRequest } from '@shared/api/requests';
import { checkPhone } from '@shared/rules/phone';
import type { Role } from '@shared/rules/profile';
import { compact } from '@shared/rules/typed-text';
import type { Core } from '../core/core';
import { pageBySeq, seqBefore } from '../core/database/paging';
import { prepare, rowsOf } from '../core/database/statement';
import { found } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { requestJsonWhere } from './projection';
import type { RequestReader } from './reader';
import { isOpenSql } from './tables';

interface Row {
  seq: string;
  request: ServiceRequest;
}

const ownedBy = ({ id, role }: Profile): SQL =>
  role === 'mechanic' ? sql`mechanic_id = ${id}` : sql`customer_id = ${id}`;

const asRef = (signs: string): string => signs.replace('#', '');

/** An operator searches every request, so only by what an index can find. */
function matchingWhole(search: string): SQL {
  const phone = checkPhone(search);
  if (phone.ok) return sql`customer_id = (select id from profiles where phone = ${phone.value})`;
  const signs = compact(search);
  return sql`(ref = ${asRef(signs)} or vehicle ->> 'regNo' = ${signs})`;
}

function matchingPart(search: string): SQL {
  const signs = compact(search) || search;
  return sql`(strpos(ref, ${asRef(signs) || signs}) > 0 or strpos(vehicle ->> 'regNo', ${signs}) > 0
    or strpos(lower(address || ' ' || description), lower(${search})) > 0)`;
}

function filtered(reader: Profile, { status, vehicleId, search }: HistoryFilter): SQL {
  const isOperator = reader.role === 'operator';
  const inStatus =
    status === 'open'
      ? isOpenSql
      : status === 'ended'
        ? sql`not ${isOpenSql}`
        : status && sql`status = ${status}`;
  const conditions = and(
    isOperator ? undefined : ownedBy(reader),
    inStatus,
    vehicleId ? sql`vehicle_id = ${vehicleId}` : undefined,
    search ? (isOperator ? matchingWhole : matchingPart)(search) : undefined,
  );
  return conditions ?? sql`true`;
}

const newestFirst = (role: Role, where: SQL, before: unknown, rows: unknown): SQL =>
  sql`select seq, ${requestJsonWhere(role === 'operator' ? undefined : isOpenSql)} as request from (
        select * from service_requests where ${where} and seq < ${before} order by seq desc limit ${rows}
      ) r order by seq desc`;

export function historyFeature({
  driver,
  reader,
}: Core & { reader: RequestReader }): Handlers<typeof historyRoutes> {
  const value = sql.placeholder;
  const customersPage = prepare<{ id: string; before: number; rows: number }, Row>(
    driver,
    'customer_history',
    newestFirst('customer', sql`customer_id = ${value('id')}`, value('before'), value('rows')),
  );

  return {
    async 'GET /requests'({ caller, query }) {
      const before = seqBefore(query);
      const rows = query.limit + 1;
      const isPlain = caller.role === 'customer' && !query.status && !query.vehicleId && !query.search;
      const page = await (isPlain
        ? customersPage({ id: caller.id, before, rows })
        : rowsOf<Row>(driver, newestFirst(caller.role, filtered(caller, query), before, rows)));
      return pageBySeq(page, query, ({ request }) => reader.presentInList(request, caller));
    },

    async 'GET /request-counts'({ caller, query }) {
      const counted = (where: SQL): SQL => sql`(count(*) filter (where ${where}))::int`;
      const [counts] = await rowsOf<HistoryCounts>(
        driver,
        sql`select ${counted(isOpenSql)} as open, ${counted(sql`status = 'completed'`)} as completed,
              ${counted(sql`status = 'cancelled'`)} as cancelled, ${counted(sql`status = 'expired'`)} as expired
            from service_requests where ${filtered(caller, query)}`,
      );
      return found(counts);
    },
  };
}

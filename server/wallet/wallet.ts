import { and, desc, eq, lt, sum } from 'drizzle-orm';
import type { PageQuery } from '@shared/api/fields';
import type { RouteReply } from '@shared/api/routes';
import type { Db } from '../core/database/driver';
import { pageBySeq, seqBefore } from '../core/database/paging';
import { walletTransactions as transactions } from './tables';

export async function walletOf(db: Db, userId: string, query: PageQuery): Promise<RouteReply<'GET /wallet'>> {
  const own = eq(transactions.userId, userId);
  const rows = await db
    .select()
    .from(transactions)
    .where(and(own, lt(transactions.seq, seqBefore(query))))
    .orderBy(desc(transactions.seq))
    .limit(query.limit + 1);
  const [balance] = await db
    .select({ paise: sum(transactions.amountPaise) })
    .from(transactions)
    .where(own);
  const page = pageBySeq(rows, query, ({ id, amountPaise, kind, refId, createdAt }) => ({
    id,
    amountPaise,
    kind,
    refId,
    createdAt: createdAt.toISOString(),
  }));
  return { balancePaise: Number(balance?.paise ?? 0), ...page };
}

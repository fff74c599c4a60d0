import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Plan, PlanForm } from '@shared/api/billing';
import type { Page, PageQuery } from '@shared/api/fields';
import type { Db } from '../core/database/driver';
import { offsetOf, pageByOffset } from '../core/database/paging';
import { refusing } from '../core/database/violations';
import { conflict, found, notFound } from '../core/errors';
import { firstPlans } from './first-plans';
import { plans } from './tables';
import { texts } from './texts';

const toPlan = ({ seq: _, ...plan }: typeof plans.$inferSelect): Plan => ({ ...plan, priority: true });

const refuseTwins = refusing({
  plans_one_per_product: () =>
    conflict('duplicate_product', texts.duplicateProduct, { field: 'storeProductId' }),
});

/** Plans are never deleted, so this adds them once and leaves an operator's edits alone. */
export async function seedPlans(db: Db): Promise<void> {
  await db.insert(plans).values(firstPlans).onConflictDoNothing();
}

export async function listPlans(db: Db, query: PageQuery): Promise<Page<Plan>> {
  const rows = await db
    .select()
    .from(plans)
    .orderBy(plans.seq)
    .offset(offsetOf(query))
    .limit(query.limit + 1);
  return pageByOffset(rows.map(toPlan), query);
}

export async function addPlan(db: Db, form: PlanForm): Promise<Plan> {
  const [plan] = await db
    .insert(plans)
    .values({ ...form, id: randomUUID() })
    .returning()
    .catch(refuseTwins);
  return toPlan(found(plan));
}

export async function editPlan(db: Db, id: string, change: Partial<PlanForm>): Promise<Plan> {
  if (!/^[\w-]+$/.test(id)) throw notFound();
  const [plan] = await db
    .update(plans)
    .set({ ...change, id })
    .where(eq(plans.id, id))
    .returning()
    .catch(refuseTwins);
  return toPlan(found(plan));
}

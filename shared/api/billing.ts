import { z } from 'zod';
import { checkBenefits, checkPlanName, checkProductId, periods, subscriptionStatuses } from '../rules/plan';
import { roles } from '../rules/profile';
import { instant, page, pageQuery, ruled } from './fields';
import { routeTable } from './route';

const plan = z.object({
  id: z.string(),
  name: z.string(),
  period: z.enum(periods),
  benefits: z.array(z.string()),
  priority: z.boolean().describe('Every plan gives it'),
  storeProductId: z.string(),
});
export type Plan = z.output<typeof plan>;

const planForm = z.object({
  name: ruled(checkPlanName),
  period: z.enum(periods),
  benefits: z
    .array(z.string())
    .transform((lines) => lines.join('\n'))
    .pipe(ruled(checkBenefits)),
  storeProductId: ruled(checkProductId),
});
export type PlanForm = z.output<typeof planForm>;

const subscription = z.object({
  planId: z.string(),
  planName: z.string(),
  status: z.enum(subscriptionStatuses),
  renewsAt: instant,
  firstPaidAt: instant,
});
export type Subscription = z.output<typeof subscription>;

const purchase = z.object({ storeProductId: ruled(checkProductId), receipt: z.string().min(1).max(30_000) });
export type Purchase = z.output<typeof purchase>;

export const billingRoutes = routeTable({
  'GET /plans': {
    summary: 'The plans, oldest first',
    access: roles,
    query: pageQuery,
    reply: page(plan).extend({
      onSale: z.boolean().describe('False while the server can verify no receipt'),
    }),
  },
  'GET /subscription': {
    summary: 'The caller’s subscription, null if there has never been one',
    access: ['customer'],
    reply: z.object({ subscription: subscription.nullable() }),
  },
  'POST /subscriptions/verify': {
    summary: 'Start or renew a subscription with a store’s receipt; a replay changes nothing',
    access: ['customer'],
    body: purchase,
    reply: subscription,
    conflicts: ['not_on_sale', 'receipt_used'],
  },
  'POST /operator/plans': {
    summary: 'Add a plan',
    access: ['operator'],
    body: planForm,
    reply: plan,
    creates: true,
    conflicts: ['duplicate_product'],
  },
  'PATCH /operator/plans/:planId': {
    summary: 'Edit a plan',
    access: ['operator'],
    body: planForm.partial(),
    reply: plan,
    conflicts: ['duplicate_product'],
  },
});

import type { billingRoutes } from '@shared/api/billing';
import { notOnSale } from '@shared/texts/plan';
import type { Core } from '../core/core';
import { conflict } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import type { Notifier } from '../notifications/notifier';
import { audiences, type Hub } from '../realtime/hub';
import { addPlan, editPlan, listPlans, seedPlans } from './plans';
import type { ReceiptVerifier } from './receipt-verifier';
import { activate, subscriptionOf } from './subscriptions';

interface Needs extends Core {
  hub: Hub;
  notifier: Notifier;
  /** Without one, nothing is on sale. */
  receiptVerifier?: ReceiptVerifier;
}

export async function billingFeature(needs: Needs): Promise<Handlers<typeof billingRoutes>> {
  const { db, clock, hub, notifier, receiptVerifier } = needs;
  await seedPlans(db);

  function announce<Plan>(plan: Plan): Plan {
    hub.tell(audiences.operators, { type: 'changed', topic: 'plans' });
    return plan;
  }

  return {
    'GET /plans': async ({ query }) => ({
      ...(await listPlans(db, query)),
      onSale: receiptVerifier !== undefined,
    }),
    'GET /subscription': async ({ caller }) => ({
      subscription: await subscriptionOf(db, caller.id, clock.now()),
    }),

    async 'POST /subscriptions/verify'({ caller, body }) {
      if (!receiptVerifier) throw conflict('not_on_sale', notOnSale);
      const { subscription, reward } = await activate(needs, receiptVerifier, caller, body);
      hub.tell(caller.id, { type: 'changed', topic: 'plans' });
      if (reward) {
        notifier.announce([reward]);
        hub.tell(reward.userId, { type: 'changed', topic: 'wallet' });
      }
      return subscription;
    },

    'POST /operator/plans': ({ body }) => addPlan(db, body).then(announce),
    'PATCH /operator/plans/:planId': ({ params, body }) => editPlan(db, params.planId, body).then(announce),
  };
}

import type { billingRoutes, Subscription } from '@shared/api/billing';
import type { Language } from '@shared/phrase';
import { notOnSale } from '@shared/texts/plan';
import type { Core } from '../core/core';
import { conflict } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import type { Notifier } from '../notifications/notifier';
import { audiences, type Hub } from '../realtime/hub';
import { translated, translatedPlan } from './first-plans';
import { addPlan, editPlan, listPlans, seedPlans } from './plans';
import type { ReceiptVerifier } from './receipt-verifier';
import { activate, subscriptionOf } from './subscriptions';

interface Needs extends Core {
  hub: Hub;
  notifier: Notifier;
  /** Without one, nothing is on sale. */
  receiptVerifier?: ReceiptVerifier;
}

const named = (language: Language, subscription: Subscription): Subscription => ({
  ...subscription,
  planName: translated(language, subscription.planName),
});

export async function billingFeature(needs: Needs): Promise<Handlers<typeof billingRoutes>> {
  const { db, clock, hub, notifier, receiptVerifier } = needs;
  await seedPlans(db);

  function announce<Plan>(plan: Plan): Plan {
    hub.tell(audiences.operators, { type: 'changed', topic: 'plans' });
    return plan;
  }

  return {
    async 'GET /plans'({ caller, query, language }) {
      const { items, nextCursor } = await listPlans(db, query);
      return {
        // An operator edits the stored words.
        items: caller.role === 'operator' ? items : items.map((plan) => translatedPlan(language, plan)),
        nextCursor,
        onSale: receiptVerifier !== undefined,
      };
    },
    async 'GET /subscription'({ caller, language }) {
      const subscription = await subscriptionOf(db, caller.id, clock.now());
      return { subscription: subscription && named(language, subscription) };
    },

    async 'POST /subscriptions/verify'({ caller, body, language }) {
      if (!receiptVerifier) throw conflict('not_on_sale', notOnSale);
      const { subscription, reward } = await activate(needs, receiptVerifier, caller, body);
      hub.tell(caller.id, { type: 'changed', topic: 'plans' });
      if (reward) {
        notifier.announce([reward]);
        hub.tell(reward.userId, { type: 'changed', topic: 'wallet' });
      }
      return named(language, subscription);
    },

    'POST /operator/plans': ({ body }) => addPlan(db, body).then(announce),
    'PATCH /operator/plans/:planId': ({ params, body }) => editPlan(db, params.planId, body).then(announce),
  };
}

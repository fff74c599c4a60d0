import type { Purchase } from '@shared/api/billing';
import { useEffect, useState } from 'react';
import { useAction, type Action } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api, ApiError } from '@/lib/api';
import type { BillingService, StoreProduct } from '@/lib/billing/billing-service';
import { useOnline } from '@/lib/online';
import { toast } from '@/lib/toast';
import { plansTexts as texts } from './plans.texts';

interface Store {
  products: StoreProduct[];
  /** The product whose purchase began last. */
  buying: string | undefined;
  subscribe: Action<[storeProductId: string]>;
  restore: Action<[]>;
}

const verify = (body: Purchase): Promise<unknown> => api('POST /subscriptions/verify', { body });

export function useStore(billing: BillingService): Store {
  const say = useSay();
  const online = useOnline();
  const [products, setProducts] = useState<StoreProduct[]>([]);
  const [buying, setBuying] = useState<string>();
  const [unverified, setUnverified] = useState<Purchase>();
  useEffect(() => {
    // The store shows the price again before it charges, so Plans can do without it.
    if (online) billing.listPlans().then(setProducts, () => undefined);
  }, [billing, online]);

  const subscribe = useAction(async (storeProductId: string) => {
    setBuying(storeProductId);
    // What was paid for but did not reach the server is sent again, never bought again.
    const purchase =
      unverified?.storeProductId === storeProductId ? unverified : await billing.purchase(storeProductId);
    if (!purchase) return toast(say(texts.cancelled));
    setUnverified(undefined);
    await verify(purchase).catch((error: unknown) => {
      if (error instanceof ApiError && error.isTransient) setUnverified(purchase);
      throw error;
    });
    toast(say(texts.subscribed));
  });

  const restore = useAction(async () => {
    subscribe.reset();
    const purchases = await billing.restore();
    for (const purchase of purchases) await verify(purchase);
    setUnverified(undefined);
    toast(say(purchases.length > 0 ? texts.restored : texts.nothingToRestore));
  });

  return { products, buying, subscribe, restore };
}

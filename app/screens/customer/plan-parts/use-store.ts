import { useEffect, useState } from 'react';
import { useAction, type Action } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import type { BillingService, StoreProduct } from '@/lib/billing/billing-service';
import { unverifiedPurchase, verifyPurchase } from '@/lib/billing/verify-purchase';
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

export function useStore(billing: BillingService): Store {
  const say = useSay();
  const online = useOnline();
  const [products, setProducts] = useState<StoreProduct[]>([]);
  const [buying, setBuying] = useState<string>();
  useEffect(() => {
    // The store shows the price again before it charges, so Plans can do without it.
    if (online) billing.listPlans().then(setProducts, () => undefined);
  }, [billing, online]);

  const subscribe = useAction(async (storeProductId: string) => {
    setBuying(storeProductId);
    const purchase = (await unverifiedPurchase()) ?? (await billing.purchase(storeProductId));
    if (!purchase) return toast(say(texts.cancelled));
    toast(say((await verifyPurchase(purchase)) ? texts.subscribed : texts.confirming));
  });

  const restore = useAction(async () => {
    subscribe.reset();
    const purchases = await billing.restore();
    for (const body of purchases) await api('POST /subscriptions/verify', { body });
    toast(say(purchases.length > 0 ? texts.restored : texts.nothingToRestore));
  });

  return { products, buying, subscribe, restore };
}

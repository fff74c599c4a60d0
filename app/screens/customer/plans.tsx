import { notOnSale } from '@shared/texts/plan';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { PlanCard } from '@/components/plan-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { localBilling, localOutcomes, useLocalOutcome } from '@/lib/billing/local-billing';
import { destinations } from '@/lib/destinations';
import { useOnline } from '@/lib/online';
import { plansTexts as texts } from './plan-parts/plans.texts';
import { useStore } from './plan-parts/use-store';

function DemoStore(): ReactNode {
  const say = useSay();
  return (
    <Section title={say(texts.demoStore)}>
      <Segments
        field
        label={say(texts.demoStore)}
        options={localOutcomes.map((value) => ({ value, label: say(texts[value]) }))}
        value={useLocalOutcome()}
        onChange={(outcome) => useLocalOutcome.setState(outcome, true)}
      />
    </Section>
  );
}

export default function Plans(): ReactNode {
  const say = useSay();
  const online = useOnline();
  const plans = useResource('GET /plans', { query: { limit: 100 } });
  const standing = useResource('GET /subscription');
  const isDemo = Boolean(useService().data?.demo);
  const { products, buying, subscribe, restore } = useStore(localBilling);
  const subscription = standing.data?.subscription;
  const waiting = !online || subscribe.pending || restore.pending;
  const refresh = async (): Promise<void> => void (await Promise.all([plans.refresh(), standing.refresh()]));

  return (
    <Screen title={say(destinations.plans.title)}>
      <Loaded resource={{ ...(standing.data ? plans : { ...standing, data: undefined }), refresh }}>
        {({ items, onSale }) => (
          <>
            {!onSale && <Banner title={say(notOnSale)} message={say(texts.noPlanNeeded)} />}
            {items.map((plan) => {
              const { id, name, storeProductId } = plan;
              const held = subscription?.planId === id ? subscription : undefined;
              const price = products.find((product) => product.storeProductId === storeProductId)?.price;
              const label = say(held ? texts.renew : texts.subscribe);
              const chosen = buying === storeProductId;
              return (
                <PlanCard key={id} plan={plan} held={held} price={onSale ? price : undefined}>
                  {chosen && <FailureBanner failure={subscribe.error} />}
                  {onSale && held?.status !== 'active' && (
                    <Button
                      label={label}
                      accessibilityLabel={`${label}: ${name}`}
                      compact
                      loading={chosen && subscribe.pending}
                      disabled={waiting}
                      onPress={() => subscribe.run(storeProductId)}
                    />
                  )}
                </PlanCard>
              );
            })}
            <FailureBanner failure={restore.error} />
            {onSale && (
              <Button
                label={say(texts.restore)}
                variant="plain"
                compact
                disabled={waiting}
                onPress={restore.run}
              />
            )}
            {isDemo && <DemoStore />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

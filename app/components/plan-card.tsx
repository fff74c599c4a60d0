import type { Plan, Subscription } from '@shared/api/billing';
import type { ReactNode } from 'react';
import { CardHeading, Fact } from '@/components/card-parts';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/language';
import { describeSubscription, periodTexts } from '@/lib/plan';

interface PlanCardProps {
  plan: Plan;
  price?: string;
  /** The user's subscription, if it is to this plan. */
  held?: Subscription;
  children: ReactNode;
}

export function PlanCard({ plan, price, held, children }: PlanCardProps): ReactNode {
  const language = useLanguage();
  const standing = held && describeSubscription(language, held);
  const terms = [periodTexts[plan.period][language], price].filter(Boolean).join(' · ');
  return (
    <Card selected={held && held.status !== 'expired'}>
      <CardHeading icon="workspace-premium" tone="amber" title={plan.name} subtitle={terms}>
        {standing && <Badge label={standing.label} tone={standing.tone} />}
      </CardHeading>
      <Stack gap="xs">
        {plan.benefits.map((benefit, index) => (
          <Fact key={index} icon="check" text={benefit} />
        ))}
      </Stack>
      {standing && <Text bold>{standing.detail}</Text>}
      {children}
    </Card>
  );
}

import type { Plan } from '@shared/api/billing';
import { useState, type ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { PlanCard } from '@/components/plan-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { editorTexts as texts } from './plan-parts/plan-editor.texts';
import { PlanForm } from './plan-parts/plan-form';

export default function PlanEditor(): ReactNode {
  const say = useSay();
  const plans = useResource('GET /plans', { query: { limit: 100 } });
  const [editing, setEditing] = useState<{ plan?: Plan }>();
  return (
    <Screen
      title={say(destinations['plan-editor'].title)}
      footer={<Button label={say(texts.add)} icon="add" onPress={() => setEditing({})} />}
    >
      <Text color="muted">{say(texts.note)}</Text>
      <Loaded resource={plans}>
        {({ items }) =>
          items.map((plan) => (
            <PlanCard key={plan.id} plan={plan}>
              <Button
                label={say(texts.edit)}
                accessibilityLabel={`${say(texts.edit)}: ${plan.name}`}
                variant="secondary"
                compact
                onPress={() => setEditing({ plan })}
              />
            </PlanCard>
          ))
        }
      </Loaded>
      {editing && <PlanForm plan={editing.plan} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

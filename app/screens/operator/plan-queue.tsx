import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { boardTexts } from '@/components/console/board.texts';
import { planTexts as texts } from '@/components/console/plan.texts';
import { useChosenRegion } from '@/components/console/use-board';
import { usePlan } from '@/components/console/use-plan';
import { describeEta } from '@/components/console/wording';
import { PriorityBadge } from '@/components/priority-badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { categoryIcons } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import { useLanguage } from '@/lib/language';
import { navigate } from '@/lib/navigation';

type Planning = ReturnType<typeof usePlan>;

function Proposals({ plan, accepted, result, toggle, propose }: Planning): ReactNode {
  const say = useSay();
  const language = useLanguage();
  if (!plan)
    return propose.error ? <ErrorState failure={propose.error} onRetry={propose.run} /> : <LoadingState />;
  const { proposals, unplanned } = plan;

  if (result) {
    const refs = new Map(proposals.map(({ request }) => [request.id, request.ref]));
    return (
      <>
        <Banner tone="amber" message={say(texts.partly, { count: result.assigned })} />
        <RowGroup>
          {result.refused.map(({ requestId, message }) => (
            <Row
              key={requestId}
              title={`#${refs.get(requestId)}`}
              subtitle={message}
              onPress={() => navigate('dispatch', { requestId })}
            />
          ))}
        </RowGroup>
      </>
    );
  }
  if (proposals.length === 0) {
    return (
      <EmptyState
        icon="alt-route"
        title={say(texts.nothing)}
        message={say(unplanned > 0 ? texts.nothingWhy : boardTexts.nobodyWaiting)}
        action={{ label: say(boardTexts.openQueue), onPress: () => navigate('queue') }}
      />
    );
  }
  return (
    <>
      <Text color="muted">{say(texts.how)}</Text>
      {unplanned > 0 && <Banner tone="amber" message={say(texts.unplanned, { count: unplanned })} />}
      <Stack gap="sm">
        {proposals.map((proposal) => {
          const { request, mechanic } = proposal;
          return (
            <OptionRow
              key={request.id}
              multiple
              icon={categoryIcons[request.category]}
              title={`#${request.ref} → ${mechanic.name}`}
              subtitle={`${describeEta(language, mechanic)}\n${say(categoryNames[request.category])} · ${request.address}`}
              value={request.priority && <PriorityBadge />}
              selected={accepted.includes(proposal)}
              onPress={() => toggle(proposal)}
            />
          );
        })}
      </Stack>
    </>
  );
}

export default function PlanQueue(): ReactNode {
  const say = useSay();
  const planning = usePlan();
  const region = useChosenRegion();
  const { plan, accepted, result, propose, confirm } = planning;
  const footer = result ? (
    <Button label={say(texts.again)} onPress={propose.run} />
  ) : (
    Boolean(plan?.proposals.length) && (
      <>
        <FailureBanner failure={confirm.error} />
        <SubmitButton
          label={say(texts.confirm, { count: accepted.length })}
          disabled={accepted.length === 0}
          loading={confirm.pending}
          onPress={confirm.run}
        />
      </>
    )
  );
  return (
    <Screen
      title={say(boardTexts.planQueue)}
      subtitle={region?.name}
      action={
        !result && (
          <IconButton
            icon="refresh"
            label={say(texts.again)}
            disabled={confirm.pending}
            onPress={propose.run}
          />
        )
      }
      footer={footer}
    >
      <Proposals {...planning} />
    </Screen>
  );
}

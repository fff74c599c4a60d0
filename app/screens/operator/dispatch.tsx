import { SECOND_MS } from '@shared/rules/india-time';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dispatchTexts as texts } from '@/components/console/dispatch.texts';
import { Holder } from '@/components/console/holder';
import { Interventions } from '@/components/console/interventions';
import { JobFacts } from '@/components/console/job-facts';
import { JobMap } from '@/components/console/job-map';
import { Picker } from '@/components/console/picker';
import { Loaded } from '@/components/loaded';
import { Timeline } from '@/components/timeline';
import { Button } from '@/components/ui/button';
import { Inline, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { usePolling } from '@/hooks/use-polling';
import { useRequest } from '@/hooks/use-request';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { goBack, type ScreenProps } from '@/lib/navigation';

export default function Dispatch({ route }: ScreenProps<'dispatch'>): ReactNode {
  const { requestId: id } = route.params;
  const say = useSay();
  const isWide = useWideScreen();
  const resource = useRequest(id);
  // Reassigning ends once the job changes hands, whoever changed it.
  const [replacedId, setReplacedId] = useState<string | null>(null);
  const { status, mechanicId = null } = resource.data ?? {};
  const isHeld = status === 'assigned' || status === 'en_route';
  if (replacedId && !(isHeld && replacedId === mechanicId)) setReplacedId(null);
  const keep = replacedId ? () => setReplacedId(null) : undefined;
  const picking = status === 'requested' || replacedId !== null;
  // Not refreshed on every change in the queue: the rows would move under the operator's finger.
  const candidates = usePagedResource(
    'GET /operator/requests/:id/candidates',
    picking ? { params: { id }, query: { limit: 8 } } : null,
    { hints: ['team'], cached: false },
  );
  usePolling(candidates);
  usePolling(resource, 5 * SECOND_MS);

  return (
    <Screen
      title={say(texts.title)}
      subtitle={resource.data && `#${resource.data.ref}`}
      wide={isWide}
      onBack={keep}
    >
      <Loaded resource={resource}>
        {(request) => {
          const context = (
            <>
              <JobMap
                request={request}
                candidates={candidates.items}
                style={isWide ? styles.tallMap : styles.map}
              />
              <Timeline request={request} />
            </>
          );
          return (
            <Inline gap="lg" align="flex-start">
              <Stack grow style={isWide && styles.side}>
                <JobFacts request={request} />
                <Holder request={request} />
                {isHeld && (
                  <Button
                    variant="secondary"
                    icon={keep ? 'close' : 'swap-horiz'}
                    label={say(keep ? texts.keep : texts.reassign)}
                    onPress={keep ?? (() => setReplacedId(mechanicId))}
                  />
                )}
                {picking && <Picker request={request} candidates={candidates} onAssigned={keep ?? goBack} />}
                <Interventions request={request} />
                {!isWide && context}
              </Stack>
              {isWide && <Stack grow>{context}</Stack>}
            </Inline>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ side: { maxWidth: 440 }, map: { height: 220 }, tallMap: { height: 440 } });

import { SECOND_MS } from '@shared/rules/india-time';
import { isBeforeArrival } from '@shared/rules/status';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dispatchTexts as texts } from '@/components/console/dispatch.texts';
import { Interventions } from '@/components/console/interventions';
import { Holder, JobMap, JobSummary } from '@/components/console/job-parts';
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
  const [reassigning, setReassigning] = useState(false);
  const status = resource.data?.status;
  const assignable = status !== undefined && isBeforeArrival(status);
  const picking = status === 'requested' || (assignable && reassigning);
  // Not refreshed on every change in the queue: the rows would move under the operator's finger.
  const candidates = usePagedResource(
    'GET /operator/requests/:id/candidates',
    picking ? { params: { id }, query: { limit: 8 } } : null,
    { hints: ['team'], cached: false },
  );
  usePolling(candidates);
  usePolling(resource, 5 * SECOND_MS);

  return (
    <Screen title={say(texts.title)} subtitle={resource.data && `#${resource.data.ref}`} wide={isWide}>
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
                <JobSummary request={request} />
                <Holder request={request} />
                {picking && (
                  <Picker
                    request={request}
                    candidates={candidates}
                    onAssigned={reassigning ? () => setReassigning(false) : goBack}
                  />
                )}
                {assignable && !picking && (
                  <Button
                    variant="secondary"
                    icon="swap-horiz"
                    label={say(texts.reassign)}
                    onPress={() => setReassigning(true)}
                  />
                )}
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

import type { Candidate, Excluded } from '@shared/api/dispatch';
import type { ServiceRequest } from '@shared/api/requests';
import { useState, type ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { useAction } from '@/hooks/use-action';
import type { PagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { navigate } from '@/lib/navigation';
import { announceAssignment, AssignmentFailure } from './assigning';
import { CandidateCard } from './candidate-card';
import { dispatchTexts as texts, obstacleNames, usualReasons as usual } from './dispatch.texts';
import { ReasonSheet } from './reason-sheet';

interface PickerProps {
  request: ServiceRequest;
  candidates: PagedResource<Candidate, { excluded: Excluded[] }>;
  onAssigned: () => void;
}

export function Picker({
  request: { id, mechanicId: holder },
  candidates,
  onAssigned,
}: PickerProps): ReactNode {
  const say = useSay();
  const [chosen, setChosen] = useState<{ candidate: Candidate; replaces: string | null }>();
  const [askingWhy, setAskingWhy] = useState(false);

  async function send({ mechanicId }: Candidate, replaces: string | null, reason?: string): Promise<void> {
    await announceAssignment(
      id,
      api('POST /operator/requests/:id/assign', {
        params: { id },
        body: { mechanicId, replaces, reason },
      }),
      mechanicId,
    );
    onAssigned();
  }
  const assign = useAction((candidate: Candidate) => send(candidate, null));

  async function choose(candidate: Candidate): Promise<void> {
    const question = {
      title: say(texts.isOffDuty, { name: candidate.name }),
      message: say(texts.isOffDutyWhy),
      confirmLabel: say(texts.assignAnyway),
    };
    if (assign.pending || (!candidate.onDuty && !(await confirm(question)))) return;
    // The holder is noted now, so that another operator's reassignment meanwhile is not overridden unseen.
    setChosen({ candidate, replaces: holder });
    if (holder) setAskingWhy(true);
    else await assign.run(candidate);
  }

  return (
    <>
      <Loaded resource={candidates}>
        {({ excluded }) => (
          <>
            <Section title={say(texts.mechanics)}>
              <AssignmentFailure failure={assign.error} />
              {candidates.items.map((candidate) => (
                <CandidateCard
                  key={candidate.mechanicId}
                  candidate={candidate}
                  pending={assign.pending && chosen?.candidate.mechanicId === candidate.mechanicId}
                  onAssign={() => choose(candidate)}
                />
              ))}
              {candidates.items.length === 0 && (
                <Banner
                  tone="amber"
                  title={say(texts.nobody)}
                  message={say(texts.nobodyWhy)}
                  action={{ label: say(texts.openTeam), onPress: () => navigate('team') }}
                />
              )}
              {candidates.hasMore && (
                <Button
                  variant="plain"
                  label={say(texts.more)}
                  loading={candidates.loadingMore}
                  onPress={candidates.loadMore}
                />
              )}
            </Section>
            {excluded.length > 0 && (
              <Section title={say(texts.excluded)}>
                <RowGroup>
                  {excluded.map(({ mechanicId, name, obstacles }) => (
                    <Row
                      key={mechanicId}
                      title={name}
                      subtitle={obstacles.map((obstacle) => say(obstacleNames[obstacle])).join(' · ')}
                      onPress={() => navigate('mechanic-form', { mechanicId })}
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </Loaded>
      {askingWhy && chosen && (
        <ReasonSheet
          title={say(texts.reassignTo, { name: chosen.candidate.name })}
          suggestions={[usual.noAnswer, usual.late]}
          perform={(reason) => send(chosen.candidate, chosen.replaces, reason)}
          onClose={() => setAskingWhy(false)}
        />
      )}
    </>
  );
}

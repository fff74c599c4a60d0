import type { Candidate, Excluded } from '@shared/api/dispatch';
import type { ServiceRequest } from '@shared/api/requests';
import { useState, type ReactNode } from 'react';
import { ChangeFailure } from '@/components/jobs/lost-reply';
import { ReasonSheet } from '@/components/jobs/reason-sheet';
import { Loaded } from '@/components/loaded';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { useAction } from '@/hooks/use-action';
import type { PagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { confirm } from '@/lib/confirm';
import { navigate } from '@/lib/navigation';
import { assignTo } from './assigning';
import { CandidateCard } from './candidate-card';
import { dispatchTexts as texts, obstacleNames, usualReasons as usual } from './dispatch.texts';
import { ShowMore } from './show-more';
import { WorkRow } from './work-row';

interface PickerProps {
  request: ServiceRequest;
  candidates: PagedResource<Candidate, { excluded: Excluded[] }>;
  onAssigned: () => void;
}

export function Picker({ request, candidates, onAssigned }: PickerProps): ReactNode {
  const say = useSay();
  const [chosen, setChosen] = useState<Candidate>();
  const [askingWhy, setAskingWhy] = useState(false);
  const send = ({ mechanicId }: Candidate, reason?: string): Promise<void> =>
    assignTo(request, mechanicId, reason).then(onAssigned);
  const assign = useAction(send);

  async function choose(candidate: Candidate): Promise<void> {
    const question = {
      title: say(texts.isOffDuty, { name: candidate.name }),
      message: say(texts.isOffDutyWhy),
      confirmLabel: say(texts.assignAnyway),
    };
    if (assign.pending || (!candidate.onDuty && !(await confirm(question)))) return;
    setChosen(candidate);
    if (request.mechanicId) setAskingWhy(true);
    else await assign.run(candidate);
  }

  return (
    <>
      <Loaded resource={candidates}>
        {({ excluded }) => (
          <>
            <Section title={say(texts.mechanics)}>
              <ChangeFailure failure={assign.error} />
              {candidates.items.map((candidate, place) => (
                <WorkRow key={candidate.mechanicId} id={candidate.mechanicId} place={place}>
                  <CandidateCard
                    candidate={candidate}
                    pending={assign.pending && chosen?.mechanicId === candidate.mechanicId}
                    onAssign={() => choose(candidate)}
                  />
                </WorkRow>
              ))}
              {candidates.items.length === 0 && (
                <Banner
                  tone="amber"
                  title={say(texts.nobody)}
                  message={say(texts.nobodyWhy)}
                  action={{ label: say(texts.openTeam), onPress: () => navigate('team') }}
                />
              )}
              <ShowMore list={candidates} />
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
          title={say(texts.reassignTo, { name: chosen.name })}
          suggestions={[usual.noAnswer, usual.late]}
          perform={(reason) => send(chosen, reason)}
          onClose={() => setAskingWhy(false)}
        />
      )}
    </>
  );
}

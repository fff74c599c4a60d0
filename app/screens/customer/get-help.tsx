import { categoryNames } from '@shared/texts/request';
import { useEffect, useState, type ReactNode } from 'react';
import { EmergencyButton } from '@/components/emergency-button';
import { newDraft, readDraft, steps, type Draft } from '@/components/get-help/draft';
import { PlaceFields } from '@/components/get-help/place-fields';
import { ProblemStep } from '@/components/get-help/problem-step';
import { isServerFault } from '@/components/get-help/send-request';
import { helpTexts as texts } from '@/components/get-help/texts';
import { useWizard } from '@/components/get-help/use-wizard';
import { VehicleStep } from '@/components/get-help/vehicle-step';
import { WizardFooter } from '@/components/get-help/wizard-footer';
import { HoursBanner } from '@/components/hours-banner';
import { OtherHelp } from '@/components/other-help';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/states';
import { Steps } from '@/components/ui/steps';
import { Text } from '@/components/ui/text';
import { useRequest } from '@/hooks/use-request';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { commonTexts } from '@/lib/common.texts';
import type { ScreenProps } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { vehicleName } from '@/lib/vehicle';

const questions = { vehicle: texts.askVehicle, problem: texts.askProblem, place: texts.askPlace };

function WizardScreen({ start }: { start: Draft }): ReactNode {
  const say = useSay();
  const online = useOnline();
  const service = useService().data;
  const wizard = useWizard(useState(start)[0]);
  const { step, draft, pin, vehicles, vehicle, change, submit } = wizard;
  const closed = service?.open === false;
  const index = steps.indexOf(step);
  const earlier = steps[index - 1];
  const summary = [vehicle && vehicleName(vehicle), draft.category && say(categoryNames[draft.category])];

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={step}
      title={say(commonTexts.getHelp)}
      action={<EmergencyButton />}
      onBack={earlier && (() => change({ step: earlier }))}
      footer={(step !== 'vehicle' || vehicles.data !== undefined) && <WizardFooter {...wizard} />}
    >
      {(closed || service?.closingSoon) && <HoursBanner service={service} />}
      <Steps names={steps.map((name) => say(texts[name]))} current={index} />
      <Stack gap="none">
        <Text variant="headline" role="heading" aria-level={2}>
          {say(questions[step])}
        </Text>
        {step === 'place' && <Text color="muted">{summary.filter(Boolean).join(' · ')}</Text>}
      </Stack>
      {step === 'vehicle' && <VehicleStep {...wizard} />}
      {step === 'problem' && <ProblemStep {...wizard} />}
      {step === 'place' && (
        <PlaceFields
          pin={pin}
          landmark={draft.landmark}
          onLandmark={(landmark) => change({ landmark })}
          failure={submit.error}
        />
      )}
      {(closed || !online || isServerFault(vehicles.error)) &&
        !(step === 'place' && pin.verdict === 'outside') && <OtherHelp point={pin.point ?? undefined} />}
    </Screen>
  );
}

export default function GetHelp({ route }: ScreenProps<'get-help'>): ReactNode {
  const say = useSay();
  const againFrom = route.params?.againFrom;
  const earlier = useRequest(againFrom);
  const [stored, setStored] = useState<Draft | null>();
  useEffect(() => void readDraft().then(setStored), []);

  if (stored === undefined || (earlier.loading && !earlier.error)) {
    return (
      <Screen title={say(commonTexts.getHelp)}>
        <LoadingState />
      </Screen>
    );
  }
  const resumes = stored && (!againFrom || stored.againFrom === againFrom);
  return <WizardScreen start={resumes ? stored : newDraft(earlier.data)} />;
}

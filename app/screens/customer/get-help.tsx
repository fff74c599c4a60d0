import { useEffect, useState, type ReactNode } from 'react';
import { EmergencyButton } from '@/components/emergency-button';
import { newDraft, readDraft, steps, type Draft } from '@/components/get-help/draft';
import { OtherHelp } from '@/components/get-help/other-help';
import { PlaceFields } from '@/components/get-help/place-fields';
import { ProblemStep } from '@/components/get-help/problem-step';
import { helpTexts as texts } from '@/components/get-help/texts';
import { useWizard } from '@/components/get-help/use-wizard';
import { VehicleStep } from '@/components/get-help/vehicle-step';
import { ContinueFooter, SubmitFooter } from '@/components/get-help/wizard-footer';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/states';
import { Steps } from '@/components/ui/steps';
import { Text } from '@/components/ui/text';
import { useRequest } from '@/hooks/use-request';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { commonTexts } from '@/lib/common.texts';
import { goBack, type ScreenProps } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { HoursBanner } from './home-parts/hours-banner';

const questions = { vehicle: texts.askVehicle, problem: texts.askProblem, place: texts.askPlace };

function WizardScreen({ start }: { start: Draft }): ReactNode {
  const say = useSay();
  const online = useOnline();
  const service = useService().data;
  const wizard = useWizard(useState(start)[0]);
  const { step, draft, pin, vehicles, change, submit } = wizard;
  const closed = service?.open === false;
  const isFailing = [vehicles.error, submit.error].some((error) => (error?.status ?? 0) >= 500);
  const index = steps.indexOf(step);
  const earlier = steps[index - 1];
  const canContinue = step === 'problem' || vehicles.items.length > 0;

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={step}
      title={say(commonTexts.getHelp)}
      action={<EmergencyButton />}
      onBack={earlier ? () => change({ step: earlier }) : goBack}
      footer={
        step === 'place' ? (
          <SubmitFooter {...wizard} closed={closed} />
        ) : (
          canContinue && <ContinueFooter {...wizard} />
        )
      }
    >
      {(closed || service?.closingSoon) && <HoursBanner service={service} />}
      <Steps names={steps.map((name) => say(texts[name]))} current={index} />
      <Text variant="headline" role="heading" aria-level={2}>
        {say(questions[step])}
      </Text>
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
      {(closed || !online || isFailing) && !(step === 'place' && pin.verdict === 'outside') && (
        <OtherHelp point={pin.point ?? undefined} />
      )}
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

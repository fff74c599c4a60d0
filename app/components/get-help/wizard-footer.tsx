import type { Phrase } from '@shared/phrase';
import { checkAddress, checkDescription, checkLandmark } from '@shared/rules/request';
import { useState, type ReactNode } from 'react';
import { OtherHelpButton } from '@/components/other-help';
import type { PinDraft } from '@/components/pin-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/use-large-text';
import { SaveVehicle } from '@/components/vehicle-fields';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { commonTexts } from '@/lib/common.texts';
import { useOnline } from '@/lib/online';
import { useResting } from '@/lib/resting';
import type { Draft } from './draft';
import { isServerFault } from './send-request';
import { helpTexts as texts } from './texts';
import type { Wizard } from './use-wizard';

// What holds the customer up may be scrolled out of sight, so the button has its reason beside it.

function problemFault({ category, description }: Draft): Phrase | undefined {
  if (!category) return texts.chooseProblem;
  return checkDescription(description).ok ? undefined : texts.checkDescription;
}

function placeFault(
  { refused, point, verdict, address, roughM, isTownCentre }: PinDraft,
  landmark: string,
): Phrase | undefined {
  if (!checkLandmark(landmark).ok) return texts.checkLandmark;
  if (!refused) return undefined;
  if (!point) return texts.needsPin;
  if (verdict === 'outside') return texts.movePin;
  if (!checkAddress(address).ok) return texts.checkAddress;
  return roughM === null && !isTownCentre ? undefined : texts.checkPin;
}

function Fault({ fault }: { fault: Phrase | undefined }): ReactNode {
  const say = useSay();
  const words = fault && say(fault);
  useAnnouncement(words);
  return words ? (
    <Text bold center color="red" aria-live="polite">
      {words}
    </Text>
  ) : null;
}

function ContinueFooter({ step, draft, incomplete, proceed }: Wizard): ReactNode {
  const say = useSay();
  const missing = step === 'vehicle' ? texts.chooseVehicle : problemFault(draft);
  return (
    <>
      {incomplete && <Fault fault={missing} />}
      <Button label={say(commonTexts.continue)} onPress={proceed} />
    </>
  );
}

function SubmitFooter({ submit, pin, draft }: Wizard): ReactNode {
  const say = useSay();
  const online = useOnline();
  const large = useLargeText();
  const resting = useResting();
  const closed = useService().data?.open === false;
  // A new attempt clears the error, and would take an open sheet of other help with it.
  const [hasFailed, setHasFailed] = useState(false);
  if (isServerFault(submit.error) && !hasFailed) setHasFailed(true);
  return (
    <>
      {submit.unconfirmed ? (
        <Banner
          tone="amber"
          icon="sync"
          title={say(texts.unconfirmed)}
          message={large ? undefined : say(texts.unconfirmedWhy)}
        />
      ) : (
        <FailureBanner failure={submit.error} fields={['address']} />
      )}
      {!online && !submit.unconfirmed && (
        <Text variant="caption" color="muted" center>
          {say(texts.offline)}
        </Text>
      )}
      <Fault fault={placeFault(pin, draft.landmark)} />
      {hasFailed && <OtherHelpButton point={pin.point ?? undefined} />}
      <SubmitButton
        label={say(texts.submit)}
        onPress={submit.run}
        loading={submit.pending}
        disabled={closed || resting}
      />
    </>
  );
}

export function WizardFooter(wizard: Wizard): ReactNode {
  const { step, vehicles, newVehicle } = wizard;
  if (step === 'place') return <SubmitFooter {...wizard} />;
  if (step === 'vehicle' && vehicles.items.length === 0) return <SaveVehicle {...newVehicle} />;
  return <ContinueFooter {...wizard} />;
}

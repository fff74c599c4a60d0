import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { commonTexts } from '@/lib/common.texts';
import { useOnline } from '@/lib/online';
import { vehicleName } from '@/lib/vehicle';
import { helpTexts as texts } from './texts';
import type { Wizard } from './use-wizard';

export function ContinueFooter({ step, draft, incomplete, proceed }: Wizard): ReactNode {
  const say = useSay();
  const missing = step === 'vehicle' ? texts.chooseVehicle : !draft.category && texts.chooseProblem;
  return (
    <>
      {incomplete && missing && <Banner tone="red" message={say(missing)} />}
      <Button label={say(commonTexts.continue)} onPress={proceed} />
    </>
  );
}

export function SubmitFooter({
  draft: { category },
  vehicle,
  submit,
  unconfirmed,
  closed,
}: Wizard & { closed: boolean }): ReactNode {
  const say = useSay();
  const online = useOnline();
  const { error } = submit;
  const summary = [vehicle && vehicleName(vehicle), category && say(categoryNames[category])]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {unconfirmed ? (
        <Banner tone="amber" icon="sync" title={say(texts.unconfirmed)} message={say(texts.unconfirmedWhy)} />
      ) : (
        <>
          <FailureBanner failure={error} fields={['address']} />
          <Text variant="caption" color="muted" center>
            {online ? summary : say(texts.offline)}
          </Text>
        </>
      )}
      <Button
        label={say(texts.submit)}
        onPress={submit.run}
        loading={submit.pending}
        disabled={!online || closed}
      />
    </>
  );
}

import { checkLandmark } from '@shared/rules/request';
import type { ReactNode } from 'react';
import { PinPicker, type PinDraft } from '@/components/pin-picker';
import type { Failure } from '@/components/ui/failure-banner';
import { TextField } from '@/components/ui/text-field';
import { useSay } from '@/hooks/use-say';
import { helpTexts as texts } from './texts';

interface PlaceFieldsProps {
  pin: PinDraft;
  landmark: string;
  onLandmark: (landmark: string) => void;
  failure: Failure | undefined;
}

/** The pin, its address and a landmark: for a new request, and for correcting one. */
export function PlaceFields({ pin, landmark, onLandmark, failure }: PlaceFieldsProps): ReactNode {
  const say = useSay();
  const checked = checkLandmark(landmark);
  return (
    <>
      <PinPicker draft={pin} error={failure?.field === 'address' ? failure.message : undefined} />
      {pin.verdict !== 'outside' && (
        <TextField
          label={say(texts.landmark)}
          placeholder={say(texts.landmarkExample)}
          value={landmark}
          onChangeText={onLandmark}
          error={checked.ok ? undefined : say(checked.problem)}
        />
      )}
    </>
  );
}

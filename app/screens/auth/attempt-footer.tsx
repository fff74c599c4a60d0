import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { useSay } from '@/hooks/use-say';
import type { ApiError } from '@/lib/api';
import { commonTexts } from '@/lib/common.texts';
import { texts } from './auth.texts';

interface AttemptFooterProps {
  label: string;
  attempt: { error: ApiError | undefined; pending: boolean; wait?: string };
  fields: readonly string[];
  onSubmit: () => void;
}

/** A sign-in step's button, with the reason for its last failure right above it. */
export function AttemptFooter({ label, attempt, fields, onSubmit }: AttemptFooterProps): ReactNode {
  const say = useSay();
  const { error, pending, wait } = attempt;
  const readyLabel = error?.isTransient ? say(commonTexts.retry) : label;
  return (
    <>
      <FailureBanner failure={error} fields={fields} />
      <Button
        label={wait ? say(texts.tryAgainIn, { wait }) : readyLabel}
        disabled={Boolean(wait)}
        loading={pending}
        onPress={onSubmit}
      />
    </>
  );
}

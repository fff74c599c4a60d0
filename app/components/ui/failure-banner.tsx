import type { ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { commonTexts } from '@/lib/common.texts';
import { Banner } from './banner';

/** What the primitives need of an ApiError. */
export interface Failure {
  message: string;
  field?: string;
}

interface FailureBannerProps {
  failure: Failure | null | undefined;
  /** The form's fields, each of which shows its own errors. */
  fields?: readonly string[];
  onRetry?: () => void;
}

/** Says why an action failed, and nothing while it has not. */
export function FailureBanner({ failure, fields, onRetry }: FailureBannerProps): ReactNode {
  const say = useSay();
  if (!failure || fields?.some((field) => field === failure.field)) return null;
  const action = onRetry && { label: say(commonTexts.retry), onPress: onRetry };
  return <Banner tone="red" message={failure.message} action={action} />;
}

import { useSay } from '@/hooks/use-say';
import { useSetbacks } from '@/hooks/use-setbacks';
import { dismissRefusal, useTaps } from '@/lib/mechanic/taps';
import { tapTexts as texts } from './texts';

export interface JobNotice {
  title: string;
  message: string;
  dismiss: () => void;
}

/** Refused taps, and jobs that were cancelled or taken away: one notice a job. The job in view says so itself. */
export function useJobNotices(inViewId?: string): JobNotice[] {
  const say = useSay();
  const refusals = useTaps((taps) => taps.refusals);
  const setbacks = useSetbacks();
  const refused = refusals.map(({ requestId, ref, cause, message }) => ({
    title: say(texts[cause], { ref }),
    message: cause === 'other' ? message : say(texts.tooLate),
    dismiss() {
      dismissRefusal(requestId);
      setbacks.items.filter((item) => item.requestId === requestId).forEach(setbacks.dismiss);
    },
  }));
  const told = setbacks.items
    .filter(
      (item) =>
        item.requestId !== inViewId && !refusals.some(({ requestId }) => requestId === item.requestId),
    )
    .map((item) => ({ title: item.title, message: item.body, dismiss: () => setbacks.dismiss(item) }));
  return [...refused, ...told];
}

import { MINUTE_MS, startOfDay } from '@shared/rules/india-time';
import { formatDate, formatTime } from '@shared/texts/time';
import { useLanguage } from '@/lib/language';
import { useNow } from './use-now';

/** Gives "10:05 AM" for today in India, and "6 Jan 2027, 10:05 AM" for any other day. */
export function useMoment(): (instant: string | number) => string {
  const language = useLanguage();
  const today = startOfDay(useNow(30 * MINUTE_MS));
  return (instant) => {
    const at = new Date(instant).getTime();
    const time = formatTime(language, at);
    return startOfDay(at) === today ? time : `${formatDate(language, at)}, ${time}`;
  };
}

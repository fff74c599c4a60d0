import type { RequestDetail } from '@shared/api/requests';
import { say, type Language } from '@shared/phrase';
import { categoryNames, outcomeNames, statusNames } from '@shared/texts/request';
import { formatDate, formatTime } from '@shared/texts/time';
import { describeVehicle } from '@/components/request-heading';
import { detailTexts as texts } from './request-detail.texts';

/** A request as plain text, for an insurer or a garage. It holds no phone number. */
export function summarise(language: Language, request: RequestDetail): string {
  const { ref, category, description, vehicle, address, mechanic, outcome, events } = request;
  const when = (at: number): string => `${formatDate(language, at)}, ${formatTime(language, at)}`;
  return [
    say(language, texts.summaryTitle, { ref }),
    describeVehicle(vehicle),
    [say(language, categoryNames[category]), description].filter(Boolean).join(': '),
    address,
    mechanic && say(language, texts.summaryMechanic, { name: mechanic.name }),
    outcome && say(language, texts.outcome, { outcome: say(language, outcomeNames[outcome]) }),
    ...events.map(({ status, at }) => `${when(Date.parse(at))} – ${say(language, statusNames[status])}`),
  ]
    .filter(Boolean)
    .join('\n');
}

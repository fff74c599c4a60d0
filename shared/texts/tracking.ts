import { phrases, say, type Language, type Phrase } from '../phrase';
import { isStale } from '../rules/fix';
import type { EtaSource } from '../rules/geo';
import { MINUTE_MS } from '../rules/india-time';
import type { Status } from '../rules/status';
import { formatTime } from './time';

/** How an open request stands, for the customer and for whoever follows their link. */
export const progressNames = phrases({
  requested: { en: 'Finding a mechanic', mr: 'मेकॅनिक शोधत आहोत', hi: 'मैकेनिक खोज रहे हैं' },
  assigned: { en: 'A mechanic is assigned', mr: 'मेकॅनिक नेमला आहे', hi: 'मैकेनिक तय हो गया है' },
  en_route: { en: 'The mechanic is on the way', mr: 'मेकॅनिक वाटेत आहेत', hi: 'मैकेनिक रास्ते में हैं' },
  arrived: { en: 'The mechanic has arrived', mr: 'मेकॅनिक पोहोचले आहेत', hi: 'मैकेनिक पहुँच गए हैं' },
  in_progress: { en: 'Work has started', mr: 'काम सुरू झाले आहे', hi: 'काम शुरू हो गया है' },
  completed: { en: 'The job is finished', mr: 'काम संपले आहे', hi: 'काम ख़त्म हो गया है' },
  cancelled: { en: 'This request was cancelled', mr: 'ही विनंती रद्द झाली', hi: 'यह अनुरोध रद्द हो गया' },
  expired: { en: 'No mechanic was free in time', mr: 'वेळेत मेकॅनिक मिळाला नाही', hi: 'समय पर मैकेनिक नहीं मिला' },
}) satisfies Record<Status, Phrase>;

const texts = phrases({
  noPosition: {
    en: 'Waiting for the mechanic’s position',
    mr: 'मेकॅनिकच्या ठिकाणाची वाट पाहत आहोत',
    hi: 'मैकेनिक की लोकेशन का इंतज़ार है',
  },
  minutes: { en: 'ETA {minutes} min', mr: '{minutes} मिनिटांत पोहोचतील', hi: '{minutes} मिनट में पहुँचेंगे' },
  hours: { en: 'ETA about {hours} hours', mr: 'सुमारे {hours} तासांत पोहोचतील', hi: 'लगभग {hours} घंटे में पहुँचेंगे' },
  road: { en: 'By road, around {time}', mr: 'रस्त्याने, सुमारे {time}', hi: 'सड़क से, लगभग {time}' },
  fallback: {
    en: 'Rough estimate, around {time}',
    mr: 'ढोबळ अंदाज, सुमारे {time}',
    hi: 'मोटा अनुमान, लगभग {time}',
  },
  lastExpected: { en: 'Last expected at {time}', mr: 'शेवटचा अंदाज: {time}', hi: 'पिछला अनुमान: {time}' },
  silent: {
    en: 'Position is {minutes} min old. The mechanic may have no signal, or be using a maps app.',
    mr: 'ठिकाण {minutes} मिनिटांपूर्वीचे आहे. मेकॅनिककडे सिग्नल नसेल किंवा ते नकाशा ॲप वापरत असतील.',
    hi: 'लोकेशन {minutes} मिनट पुरानी है। मैकेनिक के पास सिग्नल नहीं होगा, या वे मैप ऐप चला रहे होंगे।',
  },
});

const MOST_MINUTES = 180;

export interface Sighting {
  at: string;
  etaMin: number | null;
  etaSource: EtaSource | null;
}

/** Words an ETA with no more certainty than it has: none without a position, and no countdown from an old one. */
export function describeEta(
  language: Language,
  sighting: Sighting | null,
  now: number,
): { eta?: string; note: string } {
  if (!sighting || sighting.etaMin === null) return { note: say(language, texts.noPosition) };
  const at = Date.parse(sighting.at);
  const minutes = Math.max(1, sighting.etaMin);
  const time = formatTime(language, at + minutes * MINUTE_MS);
  if (isStale(at, now)) {
    return {
      eta: say(language, texts.lastExpected, { time }),
      note: say(language, texts.silent, { minutes: Math.floor((now - at) / MINUTE_MS) }),
    };
  }
  return {
    eta:
      minutes < MOST_MINUTES
        ? say(language, texts.minutes, { minutes })
        : say(language, texts.hours, { hours: Math.round(minutes / 60) }),
    note: say(language, texts[sighting.etaSource ?? 'fallback'], { time }),
  };
}

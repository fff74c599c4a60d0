import { phrases, say, type Language } from '@shared/phrase';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';

const texts = phrases({
  seconds: { en: '{count} s', mr: '{count} सेकंद', hi: '{count} सेकंड' },
  minutes: { en: '{count} min', mr: '{count} मिनिटे', hi: '{count} मिनट' },
  hours: { en: '{count} h', mr: '{count} तास', hi: '{count} घंटे' },
  days: { en: '{count} d', mr: '{count} दिवस', hi: '{count} दिन' },
  justNow: { en: 'just now', mr: 'आत्ताच', hi: 'अभी' },
  secondsAgo: { en: '{count} s ago', mr: '{count} सेकंदांपूर्वी', hi: '{count} सेकंड पहले' },
  minutesAgo: { en: '{count} min ago', mr: '{count} मिनिटांपूर्वी', hi: '{count} मिनट पहले' },
  hoursAgo: { en: '{count} h ago', mr: '{count} तासांपूर्वी', hi: '{count} घंटे पहले' },
  daysAgo: { en: '{count} d ago', mr: '{count} दिवसांपूर्वी', hi: '{count} दिन पहले' },
  metres: { en: '{count} m', mr: '{count} मी', hi: '{count} मी' },
  kilometres: { en: '{count} km', mr: '{count} किमी', hi: '{count} किमी' },
});

const JUST_NOW_MS = 10 * SECOND_MS;

function inLargestUnit(ms: number): { unit: 'seconds' | 'minutes' | 'hours' | 'days'; count: number } {
  if (ms >= DAY_MS) return { unit: 'days', count: Math.floor(ms / DAY_MS) };
  if (ms >= HOUR_MS) return { unit: 'hours', count: Math.floor(ms / HOUR_MS) };
  if (ms >= MINUTE_MS) return { unit: 'minutes', count: Math.floor(ms / MINUTE_MS) };
  return { unit: 'seconds', count: Math.max(0, Math.floor(ms / SECOND_MS)) };
}

/** "45 s", "12 min", "1 h 5 min". */
export function formatDuration(language: Language, ms: number): string {
  const { unit, count } = inLargestUnit(ms);
  const whole = say(language, texts[unit], { count });
  const rest = ms % HOUR_MS;
  return unit === 'hours' && rest >= MINUTE_MS ? `${whole} ${formatDuration(language, rest)}` : whole;
}

/** "just now", "8 min ago". */
export function formatAge(language: Language, ageMs: number): string {
  if (ageMs < JUST_NOW_MS) return say(language, texts.justNow);
  const { unit, count } = inLargestUnit(ageMs);
  return say(language, texts[`${unit}Ago`], { count });
}

/** "350 m", "2.4 km". */
export function formatDistance(language: Language, metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000
    ? say(language, texts.metres, { count: rounded })
    : say(language, texts.kilometres, { count: Math.round(metres / 100) / 10 });
}

/** "₹50", "₹1,25,000.50". */
export function formatRupees(paise: number): string {
  const digits = paise % 100 === 0 ? 0 : 2;
  const amount = (Math.abs(paise) / 100).toLocaleString('en-IN', { minimumFractionDigits: digits });
  return `${paise < 0 ? '−' : ''}₹${amount}`;
}

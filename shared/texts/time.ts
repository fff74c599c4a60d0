import { phrases, say, type Language, type Phrase } from '../phrase';
import { startOfDay, wallTime } from '../rules/india-time';

const listOf = (names: Phrase, language: Language, index: number): string =>
  names[language].split(' ')[index] ?? '';

const texts = phrases({
  weekdays: {
    en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
    mr: 'रविवार सोमवार मंगळवार बुधवार गुरुवार शुक्रवार शनिवार',
    hi: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार',
  },
  months: {
    en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    mr: 'जाने फेब्रु मार्च एप्रि मे जून जुलै ऑग सप्टें ऑक्टो नोव्हें डिसें',
    hi: 'जन फ़र मार्च अप्रैल मई जून जुल अग सित अक्टू नव दिस',
  },
  night: { en: '{time} AM', mr: 'रात्री {time}', hi: 'रात {time}' },
  morning: { en: '{time} AM', mr: 'सकाळी {time}', hi: 'सुबह {time}' },
  afternoon: { en: '{time} PM', mr: 'दुपारी {time}', hi: 'दोपहर {time}' },
  evening: { en: '{time} PM', mr: 'सायं. {time}', hi: 'शाम {time}' },
  lateEvening: { en: '{time} PM', mr: 'रात्री {time}', hi: 'रात {time}' },
  today: { en: 'today', mr: 'आज', hi: 'आज' },
  opens: { en: 'Opens {day} {time}', mr: '{day} {time} वाजता सुरू', hi: '{day} {time} बजे खुलेगा' },
});

function partOfDay(hour: number): 'night' | 'morning' | 'afternoon' | 'evening' | 'lateEvening' {
  if (hour < 4) return 'night';
  if (hour < 12) return 'morning';
  if (hour < 17) return 'afternoon';
  return hour < 21 ? 'evening' : 'lateEvening';
}

/** "9:00 AM", in India whatever the phone's zone. */
export function formatTime(language: Language, at: number): string {
  const { hour, minute } = wallTime(at);
  const time = `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
  return say(language, texts[partOfDay(hour)], { time });
}

/** "6 Jan 2027". */
export function formatDate(language: Language, at: number): string {
  const { day, month, year } = wallTime(at);
  return `${day} ${listOf(texts.months, language, month)} ${year}`;
}

/** "today" or the weekday, for a time within the coming week. */
export const formatDay = (language: Language, at: number, now: number): string =>
  startOfDay(at) === startOfDay(now)
    ? say(language, texts.today)
    : listOf(texts.weekdays, language, wallTime(at).weekday);

/** "Opens Monday 9:00 AM". */
export const formatOpening = (language: Language, opensAt: number, now: number): string =>
  say(language, texts.opens, { day: formatDay(language, opensAt, now), time: formatTime(language, opensAt) });

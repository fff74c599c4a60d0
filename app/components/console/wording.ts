import type { Candidate } from '@shared/api/dispatch';
import { say, type Language } from '@shared/phrase';
import { MINUTE_MS } from '@shared/rules/india-time';
import { formatDuration } from '@/lib/format';
import { dispatchTexts as texts } from './dispatch.texts';

export const formatMinutes = (language: Language, minutes: number): string =>
  formatDuration(language, Math.max(1, minutes) * MINUTE_MS);

export const describeLoad = (language: Language, count: number): string =>
  count > 1 ? say(language, texts.jobs, { count }) : say(language, count === 1 ? texts.oneJob : texts.free);

export const describeEta = (
  language: Language,
  { etaMin, etaSource }: Pick<Candidate, 'etaMin' | 'etaSource'>,
): string =>
  etaMin === null
    ? say(language, texts.noEta)
    : say(language, etaSource === 'road' ? texts.arrivesIn : texts.roughly, {
        duration: formatMinutes(language, etaMin),
      });

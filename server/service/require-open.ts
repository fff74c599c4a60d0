import { inEveryLanguage, phrases, say } from '@shared/phrase';
import { isServiceOpen, nextOpening } from '@shared/rules/hours';
import { iso } from '@shared/rules/india-time';
import { formatOpening } from '@shared/texts/time';
import { conflict } from '../core/errors';

const texts = phrases({
  closed: {
    en: 'We are closed now. {opening}.',
    mr: 'सेवा सध्या बंद आहे. {opening}.',
    hi: 'सेवा अभी बंद है। {opening}।',
  },
});

export function requireServiceOpen(now: number): void {
  if (isServiceOpen(now)) return;
  const opensAt = nextOpening(now);
  const message = inEveryLanguage((language) =>
    say(language, texts.closed, { opening: formatOpening(language, opensAt, now) }),
  );
  throw conflict('closed', message, { opensAt: iso(opensAt) });
}

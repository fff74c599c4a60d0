import { say, type Language, type Phrase } from '@shared/phrase';
import { outcomeNames } from '@shared/texts/request';
import type { NotificationKind, NotificationParams } from './kinds';
import { bodies, titles, variants } from './texts';

interface Stored {
  kind: NotificationKind;
  params: NotificationParams;
  /** Null once that person's account is deleted. */
  subjectName: string | null;
}

function wording({ kind, params: { etaMin, outcome } }: Stored): { title: Phrase; body: Phrase } {
  if ((kind === 'assigned' || kind === 'en_route') && etaMin)
    return { title: titles[kind], body: variants[`${kind}_eta`] };
  // A job that ended without a repair is named by its outcome, and never called complete.
  if (kind === 'completed' && outcome && outcome !== 'fixed')
    return { title: outcomeNames[outcome], body: variants[outcome] };
  return { title: titles[kind], body: bodies[kind] };
}

export function render(language: Language, notification: Stored): { title: string; body: string } {
  const { ref = '', etaMin, regionName = '' } = notification.params;
  const name = notification.subjectName ?? say(language, variants.unnamed);
  const values = { name, ref, minutes: etaMin ?? '', region: regionName };
  const { title, body } = wording(notification);
  // The blanks differ by kind, and every one of them is in `values`.
  const filled = (phrase: Phrase): string => say(language, phrase as Phrase & { en: '{name}' }, values);
  return { title: filled(title), body: filled(body) };
}

import type { Subscription } from '@shared/api/billing';
import { phrases, say, type Language } from '@shared/phrase';
import { GRACE_MS } from '@shared/rules/plan';
import { formatDate } from '@shared/texts/time';
import type { Tone } from '@/constants/tokens';

export const periodTexts = phrases({
  month: { en: 'Monthly', mr: 'मासिक', hi: 'मासिक' },
  year: { en: 'Yearly', mr: 'वार्षिक', hi: 'सालाना' },
});

const labels = phrases({
  active: { en: 'Active', mr: 'सुरू', hi: 'चालू' },
  grace: { en: 'Payment due', mr: 'पेमेंट बाकी', hi: 'भुगतान बाकी' },
  expired: { en: 'Expired', mr: 'मुदत संपली', hi: 'समाप्त' },
});

const details = phrases({
  active: { en: 'Renews on {date}', mr: '{date} रोजी नूतनीकरण', hi: '{date} को रिन्यू होगा' },
  grace: {
    en: 'Priority lasts until {date}',
    mr: '{date} पर्यंत प्राधान्य राहील',
    hi: '{date} तक प्राथमिकता रहेगी',
  },
  expired: { en: 'Ended on {date}', mr: '{date} रोजी संपला', hi: '{date} को समाप्त हुआ' },
});

const tones = { active: 'green', grace: 'amber', expired: 'neutral' } as const;

export function describeSubscription(
  language: Language,
  { status, renewsAt }: Subscription,
): { label: string; tone: Tone; detail: string } {
  const date = formatDate(language, Date.parse(renewsAt) + (status === 'active' ? 0 : GRACE_MS));
  return {
    label: labels[status][language],
    tone: tones[status],
    detail: say(language, details[status], { date }),
  };
}

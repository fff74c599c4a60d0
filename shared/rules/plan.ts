import { fill, phrases } from '../phrase';
import { accept, reject, type FieldRule } from './checked';
import { DAY_MS, wallTime } from './india-time';
import { textRule, tidy } from './typed-text';

export const periods = ['month', 'year'] as const;
export type Period = (typeof periods)[number];

export const subscriptionStatuses = ['active', 'grace', 'expired'] as const;
export type SubscriptionStatus = (typeof subscriptionStatuses)[number];

export const GRACE_MS = 3 * DAY_MS;
export const REFERRAL_REWARD_PAISE = 5000;
const MOST_BENEFITS = 8;

const problems = phrases({
  productId: {
    en: 'Copy the product ID from the store. It has only letters, digits, dots and underscores.',
    mr: 'स्टोअरमधून प्रॉडक्ट आयडी कॉपी करा. त्यात फक्त इंग्रजी अक्षरे, अंक, टिंब आणि अंडरस्कोर असतात.',
    hi: 'स्टोर से प्रोडक्ट आईडी कॉपी करें। उसमें सिर्फ़ अंग्रेज़ी अक्षर, अंक, बिंदु और अंडरस्कोर होते हैं।',
  },
  benefits: {
    en: 'Write 1 to {max} benefits, one on each line.',
    mr: '1 ते {max} फायदे लिहा, प्रत्येक ओळीत एक.',
    hi: '1 से {max} फ़ायदे लिखें, हर पंक्ति में एक।',
  },
});

export function subscriptionStatus(renewsAt: number, now: number): SubscriptionStatus {
  if (now < renewsAt) return 'active';
  return now < renewsAt + GRACE_MS ? 'grace' : 'expired';
}

/** The same time and date in India a month or a year on, or that month's last day if it is shorter. */
export function periodEnd(start: number, period: Period): number {
  const { year, month, day } = wallTime(start);
  const endMonth = month + (period === 'year' ? 12 : 1);
  const endDate = Math.min(Date.UTC(year, endMonth, day), Date.UTC(year, endMonth + 1, 0));
  return start + endDate - Date.UTC(year, month, day);
}

export const checkPlanName = textRule({ max: 40 });

export const checkProductId: FieldRule<string> = (typed) =>
  /^[\w.]{1,100}$/.test(tidy(typed)) ? accept(tidy(typed)) : reject(problems.productId);

const checkBenefit = textRule({ min: 0, max: 120 });

/** One benefit a line; blank lines do not count. */
export const checkBenefits: FieldRule<string[]> = (typed) => {
  const benefits: string[] = [];
  for (const line of typed.split('\n')) {
    const checked = checkBenefit(line);
    if (!checked.ok) return checked;
    if (checked.value) benefits.push(checked.value);
  }
  const fits = benefits.length > 0 && benefits.length <= MOST_BENEFITS;
  return fits ? accept(benefits) : reject(fill(problems.benefits, { max: MOST_BENEFITS }));
};

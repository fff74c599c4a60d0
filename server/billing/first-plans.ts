import type { Plan } from '@shared/api/billing';
import { phrases, type Language } from '@shared/phrase';
import type { plans } from './tables';

const wording = phrases({
  monthly: { en: 'Priority Monthly', mr: 'प्राधान्य मासिक', hi: 'प्राथमिकता मासिक' },
  yearly: { en: 'Priority Yearly', mr: 'प्राधान्य वार्षिक', hi: 'प्राथमिकता वार्षिक' },
  mechanicFirst: {
    en: 'Ahead of the queue for a mechanic',
    mr: 'मेकॅनिकसाठी रांगेत पुढे',
    hi: 'मैकेनिक के लिए कतार में आगे',
  },
  callFirst: {
    en: 'Ahead of the queue for a call back',
    mr: 'कॉलसाठी रांगेत पुढे',
    hi: 'कॉल के लिए कतार में आगे',
  },
  onePayment: {
    en: 'One payment covers the whole year',
    mr: 'एकदाच पैसे भरा, वर्षभर सेवा',
    hi: 'एक बार भुगतान, पूरे साल की सेवा',
  },
});

const priorityBenefits = [wording.mechanicFirst.en, wording.callFirst.en];

export const firstPlans: (typeof plans.$inferInsert)[] = [
  {
    id: 'monthly',
    name: wording.monthly.en,
    period: 'month',
    benefits: priorityBenefits,
    storeProductId: 'roadside.monthly',
  },
  {
    id: 'yearly',
    name: wording.yearly.en,
    period: 'year',
    benefits: [...priorityBenefits, wording.onePayment.en],
    storeProductId: 'roadside.yearly',
  },
];

/** The first plans' own lines have translations. What an operator writes is shown as written. */
export const translated = (language: Language, line: string): string =>
  Object.values(wording).find(({ en }) => en === line)?.[language] ?? line;

export const translatedPlan = (language: Language, plan: Plan): Plan => ({
  ...plan,
  name: translated(language, plan.name),
  benefits: plan.benefits.map((line) => translated(language, line)),
});

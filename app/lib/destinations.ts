import { phrases, type Phrase } from '@shared/phrase';
import type { IconName } from '@/components/ui/icon';
import { vehicleTexts } from '@/components/vehicle.texts';
import type { Tone } from '@/constants/tokens';
import type { StackName } from './navigation';

const texts = phrases({
  requestCall: { en: 'Request Call', mr: 'कॉलची विनंती', hi: 'कॉल का अनुरोध' },
  plans: { en: 'Plans', mr: 'प्लॅन', hi: 'प्लान' },
  wallet: { en: 'Wallet', mr: 'वॉलेट', hi: 'वॉलेट' },
  refer: { en: 'Refer & Earn', mr: 'रेफर करा, कमवा', hi: 'रेफ़र करें, कमाएँ' },
  finishedJobs: { en: 'Finished jobs', mr: 'पूर्ण झालेली कामे', hi: 'पूरे हुए काम' },
  search: { en: 'Search requests', mr: 'विनंत्या शोधा', hi: 'अनुरोध खोजें' },
  phoneIn: { en: 'Phone-in request', mr: 'फोनवरून आलेली विनंती', hi: 'फ़ोन पर आया अनुरोध' },
  figures: { en: 'Figures', mr: 'आकडेवारी', hi: 'आँकड़े' },
  regions: { en: 'Regions', mr: 'सेवा क्षेत्रे', hi: 'सेवा क्षेत्र' },
  demand: { en: 'Demand', mr: 'मागणी', hi: 'माँग' },
  settings: { en: 'Settings', mr: 'सेटिंग्ज', hi: 'सेटिंग' },
});

/** How Home's tiles and Account's rows show the screens that they lead to. */
export const destinations = {
  vehicles: { title: vehicleTexts.vehicles, icon: 'two-wheeler', tone: 'orange' },
  'request-call': { title: texts.requestCall, icon: 'phone-callback', tone: 'blue' },
  plans: { title: texts.plans, icon: 'workspace-premium', tone: 'amber' },
  wallet: { title: texts.wallet, icon: 'account-balance-wallet', tone: 'green' },
  refer: { title: texts.refer, icon: 'card-giftcard', tone: 'purple' },
  'finished-jobs': { title: texts.finishedJobs, icon: 'task-alt', tone: 'green' },
  search: { title: texts.search, icon: 'search', tone: 'blue' },
  'phone-in': { title: texts.phoneIn, icon: 'add-call', tone: 'orange' },
  figures: { title: texts.figures, icon: 'bar-chart', tone: 'purple' },
  regions: { title: texts.regions, icon: 'map', tone: 'green' },
  demand: { title: texts.demand, icon: 'travel-explore', tone: 'red' },
  'plan-editor': { title: texts.plans, icon: 'workspace-premium', tone: 'amber' },
  settings: { title: texts.settings, icon: 'settings', tone: 'neutral' },
} as const satisfies Partial<Record<StackName, { title: Phrase; icon: IconName; tone: Tone }>>;

export type Destination = keyof typeof destinations;

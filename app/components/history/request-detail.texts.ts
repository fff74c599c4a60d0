import { phrases } from '@shared/phrase';

export const detailTexts = phrases({
  title: { en: 'Request details', mr: 'विनंतीचा तपशील', hi: 'अनुरोध का विवरण' },
  share: { en: 'Share summary', mr: 'सारांश शेअर करा', hi: 'सारांश शेयर करें' },
  again: { en: 'Request again', mr: 'पुन्हा विनंती करा', hi: 'फिर से अनुरोध करें' },
  customer: { en: 'Track this request', mr: 'विनंतीचा मागोवा घ्या', hi: 'अनुरोध ट्रैक करें' },
  mechanic: { en: 'Open this job', mr: 'हे काम उघडा', hi: 'यह काम खोलें' },
  operator: { en: 'Manage this request', mr: 'ही विनंती हाताळा', hi: 'यह अनुरोध सँभालें' },
  askCall: { en: 'Request a call about this', mr: 'याबद्दल कॉल मागवा', hi: 'इस बारे में कॉल मँगाएँ' },
  map: {
    en: 'Map of where help was asked for',
    mr: 'मदत मागवलेल्या ठिकाणाचा नकाशा',
    hi: 'जहाँ मदद माँगी गई, उसका नक्शा',
  },
  pin: { en: 'Breakdown', mr: 'बिघाडाचे ठिकाण', hi: 'ख़राबी की जगह' },
  outcome: { en: 'Outcome: {outcome}', mr: 'निकाल: {outcome}', hi: 'नतीजा: {outcome}' },
  arrivedIn: {
    en: 'Mechanic arrived in {duration}',
    mr: 'मेकॅनिक पोहोचायला लागलेला वेळ: {duration}',
    hi: 'मैकेनिक {duration} में पहुँचे',
  },
  rating: { en: 'Customer’s rating', mr: 'ग्राहकाचे रेटिंग', hi: 'ग्राहक की रेटिंग' },
  summaryTitle: {
    en: 'Roadside request #{ref}',
    mr: 'रस्त्यावरील मदतीची विनंती #{ref}',
    hi: 'रोडसाइड अनुरोध #{ref}',
  },
  summaryMechanic: { en: 'Mechanic: {name}', mr: 'मेकॅनिक: {name}', hi: 'मैकेनिक: {name}' },
});

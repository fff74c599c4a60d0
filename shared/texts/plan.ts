import { phrases } from '../phrase';

export const { notOnSale } = phrases({
  notOnSale: {
    en: 'Subscriptions are not on sale yet.',
    mr: 'सदस्यत्व अजून विक्रीसाठी उपलब्ध नाही.',
    hi: 'सदस्यता अभी बिक्री के लिए उपलब्ध नहीं है।',
  },
});

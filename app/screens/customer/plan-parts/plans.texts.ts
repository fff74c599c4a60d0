import { phrases } from '@shared/phrase';

export const plansTexts = phrases({
  subscribe: { en: 'Subscribe', mr: 'सदस्य व्हा', hi: 'सदस्यता लें' },
  renew: { en: 'Renew', mr: 'नूतनीकरण करा', hi: 'रिन्यू करें' },
  subscribed: { en: 'Your plan is active', mr: 'तुमचा प्लॅन सुरू झाला', hi: 'आपका प्लान चालू हो गया' },
  confirming: {
    en: 'Paid. Your plan starts as soon as we can be reached.',
    mr: 'पेमेंट झाले. संपर्क होताच तुमचा प्लॅन सुरू होईल.',
    hi: 'भुगतान हो गया। संपर्क होते ही आपका प्लान शुरू हो जाएगा।',
  },
  cancelled: { en: 'Purchase cancelled', mr: 'खरेदी रद्द केली', hi: 'खरीद रद्द की गई' },
  restore: { en: 'Restore purchase', mr: 'आधीची खरेदी परत मिळवा', hi: 'पिछली खरीद बहाल करें' },
  restored: { en: 'Purchase restored', mr: 'खरेदी परत मिळाली', hi: 'खरीद बहाल हो गई' },
  nothingToRestore: {
    en: 'No purchase to restore',
    mr: 'आधीची खरेदी सापडली नाही',
    hi: 'कोई पिछली खरीद नहीं मिली',
  },
  noPlanNeeded: {
    en: 'You can ask for a mechanic without a plan.',
    mr: 'प्लॅनशिवायही तुम्ही मेकॅनिक मागवू शकता.',
    hi: 'आप बिना प्लान के भी मैकेनिक बुला सकते हैं।',
  },
  demoStore: { en: 'Demo: the next purchase will', mr: 'डेमो: पुढची खरेदी', hi: 'डेमो: अगली खरीद' },
  succeed: { en: 'Succeed', mr: 'यशस्वी', hi: 'सफल' },
  fail: { en: 'Fail', mr: 'अयशस्वी', hi: 'विफल' },
  cancel: { en: 'Cancel', mr: 'रद्द', hi: 'रद्द' },
});

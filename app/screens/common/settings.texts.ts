import { phrases } from '@shared/phrase';

export const texts = phrases({
  profile: { en: 'Profile', mr: 'प्रोफाइल', hi: 'प्रोफ़ाइल' },
  changeName: { en: 'Change name', mr: 'नाव बदला', hi: 'नाम बदलें' },
  signInNumber: {
    en: 'You sign in with this number',
    mr: 'या नंबरने तुम्ही साइन इन करता',
    hi: 'आप इस नंबर से साइन इन करते हैं',
  },
  signOut: { en: 'Sign out', mr: 'साइन आउट', hi: 'साइन आउट' },
  signOutAnswer: { en: 'Yes, sign out', mr: 'हो, साइन आउट करा', hi: 'हाँ, साइन आउट करें' },
  signOutQuestion: { en: 'Sign out?', mr: 'साइन आउट करायचे?', hi: 'साइन आउट करें?' },
  signOutNote: {
    en: 'You will need a network and a new code to come back.',
    mr: 'परत येण्यासाठी इंटरनेट आणि नवीन कोड लागेल.',
    hi: 'वापस आने के लिए इंटरनेट और नया कोड लगेगा।',
  },
  unsentTaps: {
    en: 'Some job updates have not been sent yet. Signing out now loses them.',
    mr: 'कामाचे काही अपडेट अजून पाठवले गेलेले नाहीत. आत्ता साइन आउट केल्यास ते जातील.',
    hi: 'काम के कुछ अपडेट अभी भेजे नहीं गए हैं। अभी साइन आउट करने पर वे खो जाएँगे।',
  },
  deleteAccount: { en: 'Delete account', mr: 'खाते हटवा', hi: 'खाता हटाएँ' },
});

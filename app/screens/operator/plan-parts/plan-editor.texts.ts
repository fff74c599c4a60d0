import { phrases } from '@shared/phrase';

export const editorTexts = phrases({
  add: { en: 'Add plan', mr: 'प्लॅन जोडा', hi: 'प्लान जोड़ें' },
  edit: { en: 'Edit plan', mr: 'प्लॅन बदला', hi: 'प्लान बदलें' },
  note: {
    en: 'Every plan gives priority. Prices are set in the app stores.',
    mr: 'प्रत्येक प्लॅनमध्ये प्राधान्य मिळते. किमती ॲप स्टोअरमध्ये ठरवल्या जातात.',
    hi: 'हर प्लान में प्राथमिकता मिलती है। कीमतें ऐप स्टोर में तय होती हैं।',
  },
  name: { en: 'Name', mr: 'नाव', hi: 'नाम' },
  period: { en: 'Period', mr: 'कालावधी', hi: 'अवधि' },
  benefits: { en: 'Benefits', mr: 'फायदे', hi: 'फ़ायदे' },
  benefitsHint: {
    en: 'One on each line. Customers see them as you write them.',
    mr: 'प्रत्येक ओळीत एक. ग्राहकांना ते जसेच्या तसे दिसतात.',
    hi: 'हर पंक्ति में एक। ग्राहकों को ये ऐसे ही दिखेंगे।',
  },
  product: { en: 'Store product ID', mr: 'स्टोअर प्रॉडक्ट आयडी', hi: 'स्टोर प्रोडक्ट आईडी' },
  productHint: {
    en: 'It must match the stores exactly, or purchases and renewals will be refused.',
    mr: 'हा स्टोअरमधील आयडीशी तंतोतंत जुळला पाहिजे, नाहीतर खरेदी आणि नूतनीकरण नाकारले जाईल.',
    hi: 'यह स्टोर की आईडी से हूबहू मिलनी चाहिए, वरना खरीद और रिन्यूअल अस्वीकार होंगे।',
  },
});

import { phrases } from '@shared/phrase';

export const rewardTexts = phrases({
  offer: {
    en: 'Earn {amount} for each friend who subscribes',
    mr: 'सदस्य होणाऱ्या प्रत्येक मित्रामागे {amount} कमवा',
    hi: 'सदस्यता लेने वाले हर दोस्त पर {amount} कमाएँ',
  },
  how: {
    en: 'Your friend enters your code when they set up their profile. The reward reaches your wallet when their first plan starts.',
    mr: 'प्रोफाइल तयार करताना तुमचा मित्र तुमचा कोड भरतो. त्यांचा पहिला प्लॅन सुरू होताच बक्षीस तुमच्या वॉलेटमध्ये येते.',
    hi: 'प्रोफ़ाइल बनाते समय आपका दोस्त आपका कोड डालता है। उनका पहला प्लान शुरू होते ही इनाम आपके वॉलेट में आ जाता है।',
  },
  yourCode: { en: 'Your referral code', mr: 'तुमचा रेफरल कोड', hi: 'आपका रेफ़रल कोड' },
  share: { en: 'Share', mr: 'शेअर करा', hi: 'शेयर करें' },
  copy: { en: 'Copy', mr: 'कॉपी करा', hi: 'कॉपी करें' },
  invitation: {
    en: 'Roadside sends a verified mechanic when your bike or car breaks down. Enter my code {code} when you sign up.',
    mr: 'बाइक किंवा कार बंद पडली की Roadside पडताळलेला मेकॅनिक पाठवते. नोंदणी करताना माझा कोड {code} भरा.',
    hi: 'बाइक या कार खराब होने पर Roadside सत्यापित मैकेनिक भेजता है। साइन अप करते समय मेरा कोड {code} डालें।',
  },
  joined: { en: 'Friends who joined', mr: 'सामील झालेले मित्र', hi: 'जुड़े हुए दोस्त' },
  rewarded: { en: 'Rewards received', mr: 'मिळालेली बक्षिसे', hi: 'मिले हुए इनाम' },
  earned: { en: 'Earned', mr: 'कमाई', hi: 'कमाई' },
  balance: { en: 'Balance', mr: 'शिल्लक', hi: 'बैलेंस' },
  noTransactions: { en: 'No transactions yet', mr: 'अजून व्यवहार नाहीत', hi: 'अभी कोई लेन-देन नहीं' },
  referral_reward: { en: 'Referral reward', mr: 'रेफरल बक्षीस', hi: 'रेफ़रल इनाम' },
  adjustment: { en: 'Adjustment', mr: 'समायोजन', hi: 'समायोजन' },
});

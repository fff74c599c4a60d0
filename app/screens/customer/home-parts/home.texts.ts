import { phrases } from '@shared/phrase';

export const texts = phrases({
  greeting: { en: 'Hello, {name}', mr: 'नमस्कार, {name}', hi: 'नमस्ते, {name}' },
  open: { en: 'Open now, until {time}', mr: 'आत्ता सुरू, {time} पर्यंत', hi: 'अभी खुला है, {time} बजे तक' },
  hours: {
    en: 'Mechanics work Monday to Saturday, 9 AM to 6 PM.',
    mr: 'मेकॅनिक सोमवार ते शनिवार, सकाळी 9 ते सायं. 6 काम करतात.',
    hi: 'मैकेनिक सोमवार से शनिवार, सुबह 9 से शाम 6 बजे तक काम करते हैं।',
  },
  hoursInShort: {
    en: 'Mon–Sat, 9 AM to 6 PM',
    mr: 'सोम–शनि, सकाळी 9 ते सायं. 6',
    hi: 'सोम–शनि, सुबह 9 से शाम 6',
  },
  closingSoon: { en: 'Closing at {time}', mr: '{time} वाजता बंद होईल', hi: '{time} बजे बंद होगा' },
  expiryWarning: {
    en: 'A request that has no mechanic by then expires.',
    mr: 'तोपर्यंत मेकॅनिक न मिळालेल्या विनंतीची मुदत संपते.',
    hi: 'तब तक मैकेनिक न मिलने पर अनुरोध समाप्त हो जाता है।',
  },
  demoClock: {
    en: 'Demo: the clock was moved to an open hour. It now reads {date}, {time}.',
    mr: 'डेमो: घड्याळ सेवेच्या वेळेत सरकवले आहे. आता {date}, {time}.',
    hi: 'डेमो: घड़ी को सेवा के समय पर खिसकाया गया है। अभी {date}, {time}।',
  },
  getHelpHint: {
    en: 'A verified mechanic comes to where you are',
    mr: 'पडताळलेला मेकॅनिक तुम्ही आहात तिथे येईल',
    hi: 'सत्यापित मैकेनिक वहीं आएगा जहाँ आप हैं',
  },
  closedHint: {
    en: 'Closed now. You can still request a call.',
    mr: 'आत्ता बंद आहे. तरीही कॉलची विनंती करता येते.',
    hi: 'अभी बंद है। फिर भी कॉल का अनुरोध कर सकते हैं।',
  },
  yourRequest: { en: 'Your open request', mr: 'तुमची चालू विनंती', hi: 'आपका चालू अनुरोध' },
  track: { en: 'Track live', mr: 'थेट प्रगती पाहा', hi: 'लाइव ट्रैक करें' },
  askAssistant: { en: 'Ask Assistant', mr: 'सहायकाला विचारा', hi: 'सहायक से पूछें' },
  askAssistantHint: {
    en: 'Warning lights, codes and noises',
    mr: 'वॉर्निंग लाइट, ट्रबल कोड, विचित्र आवाज',
    hi: 'वॉर्निंग लाइट, ट्रबल कोड, अजीब आवाज़ें',
  },
});

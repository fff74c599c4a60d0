import { phrases } from '@shared/phrase';

export const texts = phrases({
  greeting: { en: 'Hello, {name}', mr: 'नमस्कार, {name}', hi: 'नमस्ते, {name}' },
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
  whatNow: { en: 'What to do now', mr: 'आता काय करावे', hi: 'अब क्या करें' },
  yourRequest: { en: 'Your open request', mr: 'तुमची चालू विनंती', hi: 'आपका चालू अनुरोध' },
  stale: { en: 'Home may be out of date', mr: 'ही माहिती जुनी असू शकते', hi: 'यह जानकारी पुरानी हो सकती है' },
  track: { en: 'Track live', mr: 'थेट प्रगती पाहा', hi: 'लाइव ट्रैक करें' },
  askAssistant: { en: 'Ask Assistant', mr: 'सहायकाला विचारा', hi: 'सहायक से पूछें' },
  askAssistantHint: {
    en: 'Warning lights, codes and noises',
    mr: 'वॉर्निंग लाइट, ट्रबल कोड, विचित्र आवाज',
    hi: 'वॉर्निंग लाइट, ट्रबल कोड, अजीब आवाज़ें',
  },
});

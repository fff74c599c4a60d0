import { phrases } from '@shared/phrase';

export const queueTexts = phrases({
  title: { en: 'Callback queue', mr: 'कॉलबॅकची रांग', hi: 'कॉलबैक की कतार' },
  pending: { en: 'Waiting', mr: 'प्रतीक्षेत', hi: 'इंतज़ार में' },
  handled: { en: 'Handled', mr: 'हाताळलेले', hi: 'निपटाए गए' },
  waited: { en: 'Waiting {duration}', mr: 'प्रतीक्षा: {duration}', hi: '{duration} से इंतज़ार' },
  call: { en: 'Call', mr: 'कॉल करा', hi: 'कॉल करें' },
  callName: { en: 'Call {name}', mr: 'कॉल करा: {name}', hi: 'कॉल करें: {name}' },
  record: { en: 'Record result', mr: 'निकाल नोंदवा', hi: 'नतीजा दर्ज करें' },
  release: { en: 'Leave it to others', mr: 'इतरांसाठी सोडा', hi: 'दूसरों के लिए छोड़ें' },
  mine: { en: 'You have this call', mr: 'हा कॉल तुमच्याकडे आहे', hi: 'यह कॉल आपके पास है' },
  theirs: { en: '{name} has this call', mr: 'हा कॉल {name} यांच्याकडे आहे', hi: 'यह कॉल {name} के पास है' },
  openRequest: { en: 'Open request #{ref}', mr: 'चालू विनंती #{ref}', hi: 'जारी अनुरोध #{ref}' },
  resultOf: { en: 'Call with {name}', mr: '{name} यांचा कॉल', hi: '{name} की कॉल' },
  result: { en: 'Result', mr: 'निकाल', hi: 'नतीजा' },
  called: { en: 'We spoke to them', mr: 'त्यांच्याशी बोलणे झाले', hi: 'उनसे बात हुई' },
  missed: {
    en: 'No answer; they can ask again',
    mr: 'उत्तर नाही; ते पुन्हा विनंती करू शकतात',
    hi: 'जवाब नहीं मिला; वे फिर अनुरोध कर सकते हैं',
  },
  closed: { en: 'No call was needed', mr: 'कॉलची गरज नव्हती', hi: 'कॉल की ज़रूरत नहीं थी' },
  note: { en: 'Private note (optional)', mr: 'खाजगी टीप (ऐच्छिक)', hi: 'निजी नोट (वैकल्पिक)' },
  noteHint: {
    en: 'The customer is told the result, but never sees this.',
    mr: 'ग्राहकाला निकाल कळवला जातो, पण ही टीप दिसत नाही.',
    hi: 'ग्राहक को नतीजा बताया जाता है, पर यह नोट नहीं दिखता।',
  },
  nonePending: {
    en: 'Nobody is waiting for a call',
    mr: 'कोणीही कॉलची वाट पाहत नाही',
    hi: 'कोई कॉल का इंतज़ार नहीं कर रहा',
  },
  nonePendingWhy: {
    en: 'New call requests appear here at once, subscribers first.',
    mr: 'नव्या विनंत्या लगेच इथे दिसतील. सदस्यांना प्राधान्य मिळते.',
    hi: 'नए अनुरोध तुरंत यहाँ दिखेंगे। सदस्यों को प्राथमिकता मिलती है।',
  },
  noneHandled: {
    en: 'No calls handled yet',
    mr: 'अजून एकही कॉल हाताळलेला नाही',
    hi: 'अभी कोई कॉल नहीं निपटाई गई',
  },
});

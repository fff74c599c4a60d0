import { phrases } from '@shared/phrase';

export const historyTexts = phrases({
  title: { en: 'History', mr: 'इतिहास', hi: 'इतिहास' },
  service: { en: 'Service', mr: 'सेवा', hi: 'सेवा' },
  calls: { en: 'Calls', mr: 'कॉल', hi: 'कॉल' },
  status: { en: 'Status', mr: 'स्थिती', hi: 'स्थिति' },
  all: { en: 'All', mr: 'सर्व', hi: 'सभी' },
  open: { en: 'Open', mr: 'चालू', hi: 'जारी' },
  vehicle: { en: 'Vehicle', mr: 'वाहन', hi: 'वाहन' },
  allVehicles: { en: 'All vehicles', mr: 'सर्व वाहने', hi: 'सभी वाहन' },
  searchHint: {
    en: 'Reference, plate, place or problem',
    mr: 'संदर्भ, गाडी नंबर, ठिकाण किंवा अडचण',
    hi: 'संदर्भ, गाड़ी नंबर, जगह या समस्या',
  },
  empty: { en: 'No requests yet', mr: 'अजून एकही विनंती नाही', hi: 'अभी कोई अनुरोध नहीं' },
  emptyWhy: {
    en: 'When you ask for a mechanic, the request and its timeline are kept here.',
    mr: 'तुम्ही मेकॅनिक मागवल्यावर ती विनंती आणि तिचा घटनाक्रम इथे दिसेल.',
    hi: 'मैकेनिक बुलाने पर वह अनुरोध और उसकी टाइमलाइन यहाँ दिखेगी।',
  },
  noMatch: { en: 'Nothing matches', mr: 'काहीही सापडले नाही', hi: 'कुछ नहीं मिला' },
  noMatchWhy: {
    en: 'Try another search, or clear the filters.',
    mr: 'वेगळे काही शोधा किंवा फिल्टर काढा.',
    hi: 'कुछ और खोजें या फ़िल्टर हटाएँ।',
  },
  clearFilters: { en: 'Clear filters', mr: 'फिल्टर काढा', hi: 'फ़िल्टर हटाएँ' },
  rate: { en: 'Rate this job', mr: 'या कामाला रेटिंग द्या', hi: 'इस काम को रेटिंग दें' },
  noJobs: { en: 'No finished jobs yet', mr: 'अजून एकही काम संपलेले नाही', hi: 'अभी कोई काम पूरा नहीं हुआ' },
  noJobsWhy: {
    en: 'Jobs that you complete are kept here, with their ratings.',
    mr: 'तुम्ही पूर्ण केलेली कामे त्यांच्या रेटिंगसह इथे दिसतील.',
    hi: 'आपके पूरे किए काम उनकी रेटिंग के साथ यहाँ दिखेंगे।',
  },
  staffSearchHint: {
    en: 'Phone, plate or reference',
    mr: 'फोन, गाडी नंबर किंवा संदर्भ',
    hi: 'फ़ोन, गाड़ी नंबर या संदर्भ',
  },
  staffNoMatchWhy: {
    en: 'Enter a whole phone number, plate or reference.',
    mr: 'संपूर्ण फोन नंबर, गाडी नंबर किंवा संदर्भ लिहा.',
    hi: 'पूरा फ़ोन नंबर, गाड़ी नंबर या संदर्भ लिखें।',
  },
});

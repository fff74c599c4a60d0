import { phrases, type Phrase } from '@shared/phrase';
import type { AlertKind } from '@shared/rules/dispatch';

export const boardTexts = phrases({
  queueTitle: { en: 'Queue', mr: 'रांग', hi: 'कतार' },
  activeTitle: { en: 'Active', mr: 'चालू कामे', hi: 'चालू काम' },
  closesIn: { en: 'Closes in {duration}', mr: 'बंद होण्यास {duration}', hi: 'बंद होने में {duration}' },
  onDutyCount: { en: '{count} on duty', mr: '{count} ड्युटीवर', hi: '{count} ड्यूटी पर' },
  willExpire: {
    en: 'Whatever is unassigned at {time} expires.',
    mr: '{time} पर्यंत न नेमलेल्या विनंत्यांची मुदत संपेल.',
    hi: '{time} तक न सौंपे गए अनुरोध समाप्त हो जाएँगे।',
  },
  show: { en: 'Show', mr: 'दाखवा', hi: 'दिखाएँ' },
  waiting: { en: 'Waiting', mr: 'प्रतीक्षेत', hi: 'इंतज़ार में' },
  alerts: { en: 'Alerts', mr: 'इशारे', hi: 'चेतावनियाँ' },
  expired: { en: 'Expired', mr: 'मुदत संपलेल्या', hi: 'समाप्त' },
  more: { en: 'Show more', mr: 'आणखी दाखवा', hi: 'और दिखाएँ' },
  list: { en: 'List', mr: 'यादी', hi: 'सूची' },
  map: { en: 'Map', mr: 'नकाशा', hi: 'नक्शा' },
  liveMap: {
    en: 'Live map of requests and mechanics',
    mr: 'विनंत्या आणि मेकॅनिक यांचा थेट नकाशा',
    hi: 'अनुरोधों और मैकेनिकों का लाइव नक्शा',
  },
  markersLeftOut: {
    en: 'There are too many to draw, so the map leaves some out. The lists have them all.',
    mr: 'संख्या खूप असल्याने नकाशावर काही दिसत नाहीत. याद्यांमध्ये सर्व आहेत.',
    hi: 'संख्या बहुत ज़्यादा है, इसलिए नक्शे पर कुछ नहीं दिखते। सूचियों में सभी हैं।',
  },
  outlinesLeftOut: {
    en: 'Only {count} outlines are drawn. Choose a region to see its own.',
    mr: 'फक्त {count} हद्दी दाखवल्या आहेत. एखाद्या क्षेत्राची हद्द पाहण्यासाठी ते निवडा.',
    hi: 'सिर्फ़ {count} सीमाएँ दिखाई गई हैं। किसी क्षेत्र की सीमा देखने के लिए उसे चुनें।',
  },
  region: { en: 'Region', mr: 'सेवा क्षेत्र', hi: 'सेवा क्षेत्र' },
  allRegions: { en: 'All regions', mr: 'सर्व क्षेत्रे', hi: 'सभी क्षेत्र' },
  regionLoad: {
    en: '{waiting} waiting · {active} active',
    mr: '{waiting} प्रतीक्षेत · {active} चालू',
    hi: '{waiting} इंतज़ार में · {active} चालू',
  },
  moreRegions: {
    en: 'There are more. Type a name to find one.',
    mr: 'आणखी क्षेत्रे आहेत. शोधण्यासाठी नाव लिहा.',
    hi: 'और भी क्षेत्र हैं। खोजने के लिए नाम लिखें।',
  },
  nobodyWaiting: { en: 'Nobody is waiting', mr: 'कोणीही प्रतीक्षेत नाही', hi: 'कोई इंतज़ार में नहीं है' },
  nobodyWaitingWhy: {
    en: 'New requests appear here by themselves, subscribers first.',
    mr: 'नवीन विनंत्या येथे आपोआप दिसतील, सदस्यांच्या आधी.',
    hi: 'नए अनुरोध यहाँ अपने आप दिखेंगे, सदस्यों के पहले।',
  },
  noAlerts: { en: 'Nothing needs attention', mr: 'लक्ष द्यावे असे काही नाही', hi: 'ध्यान देने लायक कुछ नहीं' },
  noAlertsWhy: {
    en: 'Long waits, late mechanics and silent phones show here.',
    mr: 'मोठी प्रतीक्षा, उशीर झालेले मेकॅनिक आणि बंद पडलेले फोन येथे दिसतील.',
    hi: 'लंबा इंतज़ार, देर से चल रहे मैकेनिक और बंद फ़ोन यहाँ दिखेंगे।',
  },
  noneExpired: {
    en: 'Nothing expired today',
    mr: 'आज एकाही विनंतीची मुदत संपली नाही',
    hi: 'आज कोई अनुरोध समाप्त नहीं हुआ',
  },
  noneExpiredWhy: {
    en: 'Customers left waiting at closing time are listed here for a call.',
    mr: 'सेवा बंद होताना प्रतीक्षेत राहिलेले ग्राहक कॉलसाठी येथे दिसतील.',
    hi: 'सेवा बंद होते समय इंतज़ार में रह गए ग्राहक कॉल के लिए यहाँ दिखेंगे।',
  },
  noJobs: { en: 'No jobs under way', mr: 'कोणतेही काम सुरू नाही', hi: 'कोई काम नहीं चल रहा' },
  noJobsWhy: {
    en: 'A request moves here once it has a mechanic.',
    mr: 'मेकॅनिक नेमल्यावर विनंती येथे येते.',
    hi: 'मैकेनिक तय होने पर अनुरोध यहाँ आता है।',
  },
  openQueue: { en: 'Open the queue', mr: 'रांग उघडा', hi: 'कतार खोलें' },
  planQueue: { en: 'Plan the queue', mr: 'रांगेचे नियोजन करा', hi: 'कतार की योजना बनाएँ' },
  waited: { en: 'Waiting {duration}', mr: 'प्रतीक्षा {duration}', hi: 'इंतज़ार {duration}' },
  assignBest: { en: 'Assign best', mr: 'सर्वोत्तम नेमा', hi: 'सबसे सही भेजें' },
  choose: { en: 'Choose mechanic', mr: 'मेकॅनिक निवडा', hi: 'मैकेनिक चुनें' },
  manage: { en: 'Manage', mr: 'व्यवस्थापन', hi: 'सँभालें' },
  callMechanic: { en: 'Call mechanic', mr: 'मेकॅनिकला कॉल', hi: 'मैकेनिक को कॉल' },
  callName: { en: 'Call {name}', mr: '{name} यांना कॉल करा', hi: '{name} को कॉल करें' },
  sent: { en: '#{ref} goes to {name}', mr: '#{ref} {name} यांच्याकडे दिले', hi: '#{ref} {name} को सौंपा' },
});

export const alertNames = phrases({
  expiring: { en: 'About to expire', mr: 'मुदत संपत आली', hi: 'समाप्त होने वाला है' },
  silent: { en: 'Position silent', mr: 'ठिकाण कळत नाही', hi: 'लोकेशन नहीं आ रही' },
  overdue: { en: 'Well past its ETA', mr: 'अपेक्षित वेळ उलटली', hi: 'तय समय से काफ़ी देर' },
  unacknowledged: { en: 'Not acknowledged', mr: 'पोच दिली नाही', hi: 'पुष्टि नहीं की' },
  waiting_long: { en: 'Waiting too long', mr: 'खूप वेळ प्रतीक्षेत', hi: 'बहुत देर से इंतज़ार' },
}) satisfies Record<AlertKind, Phrase>;

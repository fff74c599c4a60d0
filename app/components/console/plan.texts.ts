import { phrases } from '@shared/phrase';

export const planTexts = phrases({
  how: {
    en: 'Served in queue order, and paired for the least total wait. Untick any to leave it waiting.',
    mr: 'रांगेच्या क्रमाने, एकूण प्रतीक्षा कमीत कमी होईल अशा जोड्या. एखादी वगळायची असल्यास खूण काढा.',
    hi: 'कतार के क्रम में, ऐसी जोड़ियाँ जिनसे कुल इंतज़ार सबसे कम हो। किसी को छोड़ना हो तो टिक हटाएँ।',
  },
  unplanned: {
    en: 'Left in the queue: {count}. Plan again afterwards, or bring more mechanics on duty.',
    mr: 'रांगेत राहिलेल्या: {count}. नंतर पुन्हा नियोजन करा किंवा आणखी मेकॅनिक ड्युटीवर बोलवा.',
    hi: 'कतार में बचे: {count}। बाद में फिर योजना बनाएँ या और मैकेनिक ड्यूटी पर बुलाएँ।',
  },
  nothing: { en: 'Nothing to propose', mr: 'सुचवण्यासारखे काही नाही', hi: 'सुझाने को कुछ नहीं' },
  nothingWhy: {
    en: 'No eligible mechanic on duty has room for another job. You can still choose one for each request.',
    mr: 'ड्युटीवरील कोणत्याही पात्र मेकॅनिककडे आणखी कामासाठी जागा नाही. प्रत्येक विनंतीसाठी तुम्ही स्वतः निवडू शकता.',
    hi: 'ड्यूटी पर किसी योग्य मैकेनिक के पास और काम की जगह नहीं है। आप हर अनुरोध के लिए खुद चुन सकते हैं।',
  },
  again: { en: 'Plan again', mr: 'पुन्हा नियोजन करा', hi: 'फिर योजना बनाएँ' },
  confirm: { en: 'Assign {count}', mr: '{count} नेमा', hi: '{count} सौंपें' },
  assigned: { en: '{count} assigned', mr: '{count} नेमल्या', hi: '{count} सौंपे गए' },
  partly: {
    en: '{count} assigned. These were not:',
    mr: '{count} नेमल्या. या नेमल्या गेल्या नाहीत:',
    hi: '{count} सौंपे गए। ये नहीं सौंपे गए:',
  },
});

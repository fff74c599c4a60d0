import { phrases } from '@shared/phrase';

export const figureTexts = phrases({
  today: { en: 'Today', mr: 'आज', hi: 'आज' },
  none: { en: 'No requests yet today', mr: 'आज अजून विनंती नाही', hi: 'आज अभी कोई अनुरोध नहीं' },
  noneWhy: {
    en: 'The figures start with the first one.',
    mr: 'पहिल्या विनंतीपासून आकडे दिसतील.',
    hi: 'पहले अनुरोध से आँकड़े दिखने लगेंगे।',
  },
  requests: { en: 'Requests', mr: 'विनंत्या', hi: 'अनुरोध' },
  stillOpen: { en: '{count} still open', mr: '{count} अजून सुरू', hi: '{count} अभी चालू' },
  toAssign: { en: 'Time to assign', mr: 'नेमण्यास लागलेला वेळ', hi: 'सौंपने में लगा समय' },
  toArrive: { en: 'Time to arrive', mr: 'पोहोचण्यास लागलेला वेळ', hi: 'पहुँचने में लगा समय' },
  etaError: { en: 'ETA error', mr: 'अंदाजातील फरक', hi: 'अनुमान में अंतर' },
  mostWithin: {
    en: '9 in 10 within {duration}',
    mr: '10 पैकी 9: {duration} पर्यंत',
    hi: '10 में से 9: {duration} तक',
  },
  unmeasured: { en: 'Nothing to measure yet', mr: 'अजून मोजण्यासारखे काही नाही', hi: 'अभी मापने को कुछ नहीं' },
  medians: {
    en: 'Times are medians. ETA error compares arrival with the ETA given on setting off.',
    mr: 'वेळा मध्यक आहेत. निघताना दिलेला अंदाज आणि प्रत्यक्ष पोहोचणे यांतील अंतर म्हणजे अंदाजातील फरक.',
    hi: 'समय माध्यिका हैं। निकलते समय दिए अनुमान और असल में पहुँचने का फ़र्क ही अनुमान में अंतर है।',
  },
  byHour: { en: 'Requests by hour', mr: 'तासानुसार विनंत्या', hi: 'घंटेवार अनुरोध' },
  outcomes: { en: 'Outcomes', mr: 'निकाल', hi: 'नतीजे' },
});

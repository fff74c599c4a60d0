import { phrases, type Phrase } from '@shared/phrase';
import type { CallStatus } from '@shared/rules/call';

export const callStatusNames = phrases({
  pending: { en: 'Pending', mr: 'प्रलंबित', hi: 'लंबित' },
  called: { en: 'Called', mr: 'कॉल झाला', hi: 'बात हो गई' },
  missed: { en: 'Missed', mr: 'उत्तर नाही', hi: 'जवाब नहीं मिला' },
  closed: { en: 'Closed', mr: 'बंद', hi: 'बंद' },
}) satisfies Record<CallStatus, Phrase>;

export const callTopics = phrases({
  request: { en: 'Help with my request', mr: 'माझ्या विनंतीबद्दल मदत', hi: 'मेरे अनुरोध में मदद' },
  vehicle: { en: 'Vehicle advice', mr: 'वाहनाबद्दल सल्ला', hi: 'वाहन पर सलाह' },
  plan: { en: 'Plans or wallet', mr: 'प्लॅन किंवा वॉलेट', hi: 'प्लान या वॉलेट' },
  complaint: { en: 'Complaint', mr: 'तक्रार', hi: 'शिकायत' },
});

export const callTexts = phrases({
  requestCall: { en: 'Request Call', mr: 'कॉल मागवा', hi: 'कॉल मँगाएँ' },
  number: { en: 'Registered number', mr: 'नोंदवलेला नंबर', hi: 'रजिस्टर्ड नंबर' },
  topic: { en: 'Topic', mr: 'विषय', hi: 'विषय' },
  note: { en: 'Note (optional)', mr: 'टीप (ऐच्छिक)', hi: 'नोट (वैकल्पिक)' },
  about: {
    en: 'About a request (optional)',
    mr: 'कोणत्या विनंतीबद्दल (ऐच्छिक)',
    hi: 'किस अनुरोध के बारे में (वैकल्पिक)',
  },
  soon: {
    en: 'Support is open until {time}, and rings back in turn.',
    mr: 'सपोर्ट {time} पर्यंत सुरू आहे. क्रमाने तुम्हाला कॉल येईल.',
    hi: 'सपोर्ट {time} तक खुला है। बारी आने पर आपको कॉल आएगी।',
  },
  today: { en: 'Expect our call today', mr: 'आमचा कॉल आजच येईल', hi: 'हमारी कॉल आज ही आएगी' },
  later: {
    en: 'Expect our call {day}, after {time}',
    mr: 'आमचा कॉल {day} {time} नंतर येईल',
    hi: 'हमारी कॉल {day} {time} के बाद आएगी',
  },
  todayOrLater: {
    en: 'Expect our call today, or else {day} after {time}',
    mr: 'आमचा कॉल आज, नाहीतर {day} {time} नंतर येईल',
    hi: 'हमारी कॉल आज, नहीं तो {day} {time} के बाद आएगी',
  },
  closedNow: { en: 'Support is closed now.', mr: 'सपोर्ट आत्ता बंद आहे.', hi: 'सपोर्ट अभी बंद है।' },
  sent: { en: 'Call requested', mr: 'कॉलची विनंती पाठवली', hi: 'कॉल का अनुरोध भेजा गया' },
  alreadyPending: {
    en: 'You are already waiting for a call',
    mr: 'तुमची कॉलची विनंती आधीच प्रलंबित आहे',
    hi: 'आपका कॉल का अनुरोध पहले से लंबित है',
  },
  view: { en: 'View', mr: 'पाहा', hi: 'देखें' },
  empty: { en: 'No call requests yet', mr: 'अजून कॉलची विनंती नाही', hi: 'अभी कॉल का कोई अनुरोध नहीं' },
  emptyWhy: {
    en: 'Ask for a call, and support rings your registered number.',
    mr: 'कॉल मागवा, सपोर्ट तुमच्या नोंदवलेल्या नंबरवर कॉल करेल.',
    hi: 'कॉल मँगाएँ, सपोर्ट आपके रजिस्टर्ड नंबर पर कॉल करेगा।',
  },
  detail: { en: 'Call request', mr: 'कॉलची विनंती', hi: 'कॉल का अनुरोध' },
  takenUp: { en: 'Taken up by support', mr: 'सपोर्टने हाती घेतले', hi: 'सपोर्ट ने लिया' },
  withdrawn: { en: 'Withdrawn', mr: 'मागे घेतली', hi: 'वापस लिया' },
  related: { en: 'Related request', mr: 'संबंधित विनंती', hi: 'संबंधित अनुरोध' },
  withdraw: { en: 'Withdraw request', mr: 'विनंती मागे घ्या', hi: 'अनुरोध वापस लें' },
  withdrawAsk: {
    en: 'Withdraw this call request?',
    mr: 'कॉलची विनंती मागे घ्यायची?',
    hi: 'कॉल का अनुरोध वापस लें?',
  },
  withdrawWhy: {
    en: 'Support will not ring you. You can ask again at any time.',
    mr: 'सपोर्ट तुम्हाला कॉल करणार नाही. तुम्ही कधीही पुन्हा विनंती करू शकता.',
    hi: 'सपोर्ट आपको कॉल नहीं करेगा। आप कभी भी फिर से अनुरोध कर सकते हैं।',
  },
  keep: { en: 'Keep waiting', mr: 'वाट पाहू', hi: 'इंतज़ार करें' },
  another: { en: 'Request another call', mr: 'पुन्हा कॉल मागवा', hi: 'फिर से कॉल मँगाएँ' },
});

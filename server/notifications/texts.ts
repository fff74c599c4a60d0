import { phrases, type Phrase } from '@shared/phrase';
import type { NotificationKind } from './kinds';

export const titles = phrases({
  assigned: { en: 'Mechanic assigned', mr: 'मेकॅनिक नेमला', hi: 'मैकेनिक तय हो गया' },
  en_route: { en: 'Mechanic on the way', mr: 'मेकॅनिक वाटेत', hi: 'मैकेनिक रास्ते में' },
  arrived: { en: 'Mechanic arrived', mr: 'मेकॅनिक पोहोचले', hi: 'मैकेनिक पहुँच गए' },
  in_progress: { en: 'Work has started', mr: 'काम सुरू झाले', hi: 'काम शुरू हो गया' },
  completed: { en: 'Job completed', mr: 'काम पूर्ण झाले', hi: 'काम पूरा हुआ' },
  cancelled: { en: 'Request cancelled', mr: 'विनंती रद्द झाली', hi: 'अनुरोध रद्द हुआ' },
  cancelled_by_team: {
    en: 'Request cancelled by our team',
    mr: 'आमच्या टीमने विनंती रद्द केली',
    hi: 'हमारी टीम ने अनुरोध रद्द किया',
  },
  expired: { en: 'Request expired', mr: 'विनंतीची मुदत संपली', hi: 'अनुरोध का समय समाप्त' },
  handed_back: { en: 'Finding another mechanic', mr: 'दुसरा मेकॅनिक शोधत आहोत', hi: 'दूसरा मैकेनिक खोज रहे हैं' },
  job_assigned: { en: 'New job', mr: 'नवे काम', hi: 'नया काम' },
  job_removed: { en: 'Job taken back', mr: 'काम परत घेतले', hi: 'काम वापस लिया गया' },
  job_cancelled: { en: 'Job cancelled', mr: 'काम रद्द झाले', hi: 'काम रद्द हुआ' },
  job_pin_moved: { en: 'Location changed', mr: 'ठिकाण बदलले', hi: 'जगह बदल गई' },
  call_called: { en: 'We called you', mr: 'आम्ही तुम्हाला कॉल केला', hi: 'हमने आपको कॉल किया' },
  call_missed: { en: 'We could not reach you', mr: 'तुमच्याशी संपर्क झाला नाही', hi: 'आपसे संपर्क नहीं हो सका' },
  call_closed: { en: 'Call request closed', mr: 'कॉलची विनंती बंद केली', hi: 'कॉल का अनुरोध बंद हुआ' },
  coverage_arrived: { en: 'We now serve {region}', mr: 'आता {region} मध्येही सेवा', hi: 'अब {region} में भी सेवा' },
  referral_reward: { en: 'You earned ₹50', mr: 'तुम्हाला ₹50 मिळाले', hi: 'आपको ₹50 मिले' },
}) satisfies Record<NotificationKind, Phrase>;

export const bodies = phrases({
  assigned: {
    en: '{name} has your request #{ref} and will set off soon.',
    mr: 'तुमची विनंती #{ref} {name} यांच्याकडे दिली आहे. ते लवकरच निघतील.',
    hi: 'आपका अनुरोध #{ref} {name} को दिया गया है। वे जल्द निकलेंगे।',
  },
  en_route: {
    en: '{name} is on the way to you.',
    mr: '{name} तुमच्याकडे यायला निघाले आहेत.',
    hi: '{name} आपकी ओर निकल चुके हैं।',
  },
  arrived: {
    en: '{name} has arrived. Ask for job reference {ref} to be sure it is them.',
    mr: '{name} पोहोचले आहेत. खात्रीसाठी त्यांना कामाचा संदर्भ {ref} विचारा.',
    hi: '{name} पहुँच गए हैं। पहचान के लिए उनसे काम का संदर्भ {ref} पूछें।',
  },
  in_progress: {
    en: '{name} is working on your vehicle.',
    mr: '{name} तुमच्या वाहनावर काम करत आहेत.',
    hi: '{name} आपके वाहन पर काम कर रहे हैं।',
  },
  completed: {
    en: '{name} has fixed your vehicle. Tap to rate the job.',
    mr: '{name} यांनी तुमचे वाहन दुरुस्त केले. रेटिंग देण्यासाठी टॅप करा.',
    hi: '{name} ने आपका वाहन ठीक कर दिया। रेटिंग देने के लिए टैप करें।',
  },
  cancelled: {
    en: 'Request #{ref} is cancelled, and no mechanic is coming.',
    mr: 'विनंती #{ref} रद्द झाली आहे. मेकॅनिक येणार नाही.',
    hi: 'अनुरोध #{ref} रद्द हो गया है। मैकेनिक नहीं आएगा।',
  },
  cancelled_by_team: {
    en: 'No mechanic is coming for #{ref}. In danger, call 112; on a highway, 1033.',
    mr: '#{ref} साठी मेकॅनिक येणार नाही. धोका असल्यास 112, महामार्गावर 1033 वर कॉल करा.',
    hi: '#{ref} के लिए मैकेनिक नहीं आएगा। ख़तरे में 112 और हाईवे पर 1033 पर कॉल करें।',
  },
  expired: {
    en: 'We found no mechanic for #{ref} before closing, so nobody is coming. In danger, call 112; on a highway, 1033.',
    mr: 'सेवा बंद होण्यापूर्वी #{ref} साठी मेकॅनिक मिळाला नाही, म्हणून कोणीही येणार नाही. धोका असल्यास 112, महामार्गावर 1033 वर कॉल करा.',
    hi: 'सेवा बंद होने से पहले #{ref} के लिए मैकेनिक नहीं मिला, इसलिए कोई नहीं आएगा। ख़तरे में 112 और हाईवे पर 1033 पर कॉल करें।',
  },
  handed_back: {
    en: '{name} cannot come. You keep your place in the queue.',
    mr: '{name} येऊ शकत नाहीत. रांगेतील तुमची जागा कायम आहे.',
    hi: '{name} नहीं आ सकते। कतार में आपकी जगह बनी हुई है।',
  },
  job_assigned: {
    en: 'Job #{ref} is yours. Its place and problem are in your Jobs list.',
    mr: 'काम #{ref} तुम्हाला दिले आहे. ठिकाण आणि अडचण कामांच्या यादीत पाहा.',
    hi: 'काम #{ref} आपको दिया गया है। जगह और समस्या काम की सूची में देखें।',
  },
  job_removed: {
    en: 'Job #{ref} is no longer yours. Do not go there.',
    mr: 'काम #{ref} आता तुमच्याकडे नाही. तिथे जाऊ नका.',
    hi: 'काम #{ref} अब आपके पास नहीं है। वहाँ न जाएँ।',
  },
  job_cancelled: {
    en: 'Job #{ref} was cancelled. Do not go there.',
    mr: 'काम #{ref} रद्द झाले. तिथे जाऊ नका.',
    hi: 'काम #{ref} रद्द हो गया। वहाँ न जाएँ।',
  },
  job_pin_moved: {
    en: 'The place of job #{ref} was corrected. Check the map.',
    mr: 'काम #{ref} चे ठिकाण दुरुस्त केले आहे. नकाशा पाहा.',
    hi: 'काम #{ref} की जगह सुधारी गई है। नक्शा देखें।',
  },
  call_called: {
    en: 'Your call request is done. You can ask for another at any time.',
    mr: 'तुमची कॉलची विनंती पूर्ण झाली. तुम्ही कधीही पुन्हा कॉल मागवू शकता.',
    hi: 'आपका कॉल का अनुरोध पूरा हुआ। आप कभी भी फिर से कॉल मँगा सकते हैं।',
  },
  call_missed: {
    en: 'Support rang, but got no answer. Request another call when you can talk.',
    mr: 'सपोर्टने कॉल केला, पण उत्तर मिळाले नाही. बोलायला वेळ असेल तेव्हा पुन्हा कॉल मागवा.',
    hi: 'सपोर्ट ने कॉल किया, पर जवाब नहीं मिला। जब बात कर सकें, फिर से कॉल मँगाएँ।',
  },
  call_closed: {
    en: 'Support closed your call request. Ask again if you still need help.',
    mr: 'सपोर्टने तुमची कॉलची विनंती बंद केली. अजूनही मदत हवी असल्यास पुन्हा विनंती करा.',
    hi: 'सपोर्ट ने आपका कॉल का अनुरोध बंद कर दिया। अब भी मदद चाहिए तो फिर अनुरोध करें।',
  },
  coverage_arrived: {
    en: 'You asked to be told when our mechanics cover this area. They now do.',
    mr: 'या भागात आमचे मेकॅनिक आल्यावर कळवायला तुम्ही सांगितले होते. आता ते उपलब्ध आहेत.',
    hi: 'आपने इस इलाक़े में हमारे मैकेनिक आने पर बताने को कहा था। अब वे उपलब्ध हैं।',
  },
  referral_reward: {
    en: 'A friend whom you referred has subscribed. The reward is in your wallet.',
    mr: 'तुम्ही रेफर केलेल्या मित्राने सदस्यत्व घेतले. बक्षीस तुमच्या वॉलेटमध्ये जमा झाले आहे.',
    hi: 'आपके रेफ़र किए दोस्त ने सदस्यता ली। इनाम आपके वॉलेट में है।',
  },
}) satisfies Record<NotificationKind, Phrase>;

export const variants = phrases({
  unnamed: { en: 'Your mechanic', mr: 'तुमचे मेकॅनिक', hi: 'आपके मैकेनिक' },
  assigned_eta: {
    en: '{name} has your request #{ref} and is about {minutes} min away.',
    mr: 'तुमची विनंती #{ref} {name} यांच्याकडे दिली आहे. ते सुमारे {minutes} मिनिटांच्या अंतरावर आहेत.',
    hi: 'आपका अनुरोध #{ref} {name} को दिया गया है। वे लगभग {minutes} मिनट दूर हैं।',
  },
  en_route_eta: {
    en: '{name} is on the way, about {minutes} min from you.',
    mr: '{name} निघाले आहेत. सुमारे {minutes} मिनिटांत पोहोचतील.',
    hi: '{name} निकल चुके हैं। लगभग {minutes} मिनट में पहुँचेंगे।',
  },
  needs_tow: {
    en: '{name} could not repair it at the roadside. Your vehicle needs a tow.',
    mr: '{name} यांना जागेवर दुरुस्ती करता आली नाही. तुमचे वाहन टो करावे लागेल.',
    hi: '{name} मौके पर मरम्मत नहीं कर सके। आपके वाहन को टो करना होगा।',
  },
  not_fixed: {
    en: '{name} could not repair your vehicle. Request a call if you need more help.',
    mr: '{name} यांना तुमचे वाहन दुरुस्त करता आले नाही. आणखी मदत हवी असल्यास कॉल मागवा.',
    hi: '{name} आपका वाहन ठीक नहीं कर सके। और मदद चाहिए तो कॉल मँगाएँ।',
  },
  customer_absent: {
    en: '{name} came but could not find you, so the job is closed. You can ask again.',
    mr: '{name} आले होते, पण तुम्ही भेटला नाहीत, म्हणून काम बंद केले. तुम्ही पुन्हा विनंती करू शकता.',
    hi: '{name} आए थे, पर आप नहीं मिले, इसलिए काम बंद कर दिया गया। आप फिर अनुरोध कर सकते हैं।',
  },
});

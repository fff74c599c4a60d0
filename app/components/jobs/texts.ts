import { phrases } from '@shared/phrase';

export const jobTexts = phrases({
  jobs: { en: 'Jobs', mr: 'कामे', hi: 'काम' },
  job: { en: 'Job', mr: 'काम', hi: 'काम' },
  none: { en: 'No jobs right now', mr: 'सध्या काम नाही', hi: 'अभी कोई काम नहीं' },
  noneWhy: {
    en: 'New jobs appear here. Keep the app open while you are on duty.',
    mr: 'नवी कामे इथे दिसतील. ड्युटीवर असताना ॲप उघडे ठेवा.',
    hi: 'नए काम यहाँ दिखेंगे। ड्यूटी पर हों तो ऐप खुला रखें।',
  },
  fresh: { en: 'New', mr: 'नवे', hi: 'नया' },
  away: { en: '{distance} away', mr: '{distance} दूर', hi: '{distance} दूर' },
  you: { en: 'You', mr: 'तुम्ही', hi: 'आप' },
  showsNumber: {
    en: 'Calling shows your number to the customer.',
    mr: 'कॉल केल्यावर ग्राहकाला तुमचा नंबर दिसेल.',
    hi: 'कॉल करने पर ग्राहक को आपका नंबर दिखेगा।',
  },
  referenceWhy: {
    en: 'Say it to the customer when you arrive.',
    mr: 'पोहोचल्यावर ग्राहकाला हा क्रमांक सांगा.',
    hi: 'पहुँचकर ग्राहक को यह नंबर बताएँ।',
  },
  directions: { en: 'Open in a maps app', mr: 'नकाशा ॲपमध्ये उघडा', hi: 'मैप ऐप में खोलें' },
  directionsWhy: {
    en: 'Sharing your position pauses until you come back here.',
    mr: 'तुम्ही इथे परत येईपर्यंत तुमचे ठिकाण शेअर होणार नाही.',
    hi: 'यहाँ लौटने तक आपकी लोकेशन शेयर नहीं होगी।',
  },
  noMapsApp: {
    en: 'No maps app was found on this phone.',
    mr: 'या फोनवर नकाशा ॲप सापडले नाही.',
    hi: 'इस फ़ोन पर कोई मैप ऐप नहीं मिला।',
  },
  gone: { en: 'This job is no longer yours', mr: 'हे काम आता तुमच्याकडे नाही', hi: 'यह काम अब आपके पास नहीं है' },
  cancelled: {
    en: 'This job was cancelled. Do not go.',
    mr: 'हे काम रद्द झाले आहे. जाऊ नका.',
    hi: 'यह काम रद्द हो गया है। न जाएँ।',
  },
  toJobs: { en: 'Back to Jobs', mr: 'कामांकडे परत', hi: 'काम की सूची पर जाएँ' },
});

export const stepTexts = phrases({
  acknowledged: { en: 'Acknowledge', mr: 'स्वीकारा', hi: 'स्वीकार करें' },
  en_route: { en: 'Mark en route', mr: 'निघाल्याचे कळवा', hi: 'निकलना दर्ज करें' },
  arrived: { en: 'Mark arrived', mr: 'पोहोचल्याचे कळवा', hi: 'पहुँचना दर्ज करें' },
  in_progress: { en: 'Mark working', mr: 'काम सुरू केले', hi: 'काम शुरू किया' },
  completed: { en: 'Mark completed', mr: 'काम संपवा', hi: 'काम पूरा करें' },
  requested: { en: 'Decline job', mr: 'काम नाकारा', hi: 'काम मना करें' },
  busy: {
    en: 'Finish job #{ref} before you set off.',
    mr: 'निघण्याआधी काम #{ref} संपवा.',
    hi: 'निकलने से पहले काम #{ref} पूरा करें।',
  },
  askOutcome: { en: 'How did it end?', mr: 'काम कसे संपले?', hi: 'काम का क्या नतीजा रहा?' },
  close: { en: 'Close job', mr: 'काम बंद करा', hi: 'काम बंद करें' },
  askReason: { en: 'Why can’t you take it?', mr: 'हे काम का घेता येणार नाही?', hi: 'आप यह काम क्यों नहीं ले सकते?' },
  handBack: { en: 'Hand it back', mr: 'काम परत करा', hi: 'काम लौटाएँ' },
});

export const declineReasons = phrases({
  far: { en: 'Too far away', mr: 'खूप लांब आहे', hi: 'बहुत दूर है' },
  busy: { en: 'Too many jobs', mr: 'हातात खूप कामे आहेत', hi: 'हाथ में बहुत काम हैं' },
  tools: { en: 'No tools or parts for it', mr: 'साधने किंवा पार्ट नाहीत', hi: 'औज़ार या पुर्ज़े नहीं हैं' },
  vehicle: { en: 'My own vehicle has a fault', mr: 'माझीच गाडी बिघडली आहे', hi: 'मेरी अपनी गाड़ी ख़राब है' },
});

export const tapTexts = phrases({
  waiting: { en: 'Waiting to send: {steps}', mr: 'पाठवायचे बाकी: {steps}', hi: 'भेजना बाकी: {steps}' },
  acknowledged: { en: 'Acknowledged', mr: 'स्वीकारले', hi: 'स्वीकार किया' },
  requested: { en: 'Declined', mr: 'नाकारले', hi: 'मना किया' },
  cancelled: { en: 'Job #{ref} was cancelled', mr: 'काम #{ref} रद्द झाले', hi: 'काम #{ref} रद्द हो गया' },
  taken: {
    en: 'Job #{ref} is no longer yours',
    mr: 'काम #{ref} आता तुमच्याकडे नाही',
    hi: 'काम #{ref} अब आपके पास नहीं है',
  },
  other: { en: 'Job #{ref} was not updated', mr: 'काम #{ref} अपडेट झाले नाही', hi: 'काम #{ref} अपडेट नहीं हुआ' },
  tooLate: {
    en: 'This happened before your update arrived, so it was not recorded.',
    mr: 'तुमचे अपडेट पोहोचण्याआधीच हे झाले, म्हणून त्याची नोंद झाली नाही.',
    hi: 'यह आपका अपडेट पहुँचने से पहले हुआ, इसलिए वह दर्ज नहीं हुआ।',
  },
  dismiss: { en: 'Got it', mr: 'समजले', hi: 'ठीक है' },
});

export const dutyTexts = phrases({
  onDuty: { en: 'On duty', mr: 'ड्युटीवर', hi: 'ड्यूटी पर' },
  on: {
    en: 'Dispatch sees your position until {time}.',
    mr: '{time} पर्यंत ऑपरेटरला तुमचे ठिकाण दिसेल.',
    hi: '{time} तक ऑपरेटर को आपकी लोकेशन दिखेगी।',
  },
  off: {
    en: 'Switch on to be offered jobs in {region}.',
    mr: '{region} मधील कामे मिळण्यासाठी सुरू करा.',
    hi: '{region} में काम पाने के लिए चालू करें।',
  },
  unverified: {
    en: 'An operator must verify you before you can be given jobs.',
    mr: 'कामे मिळण्याआधी ऑपरेटरने तुमची पडताळणी करायला हवी.',
    hi: 'काम मिलने से पहले ऑपरेटर को आपका सत्यापन करना होगा।',
  },
  denied: {
    en: 'Nobody can see where you are. Allow location for this app in the phone’s settings.',
    mr: 'तुमचे ठिकाण कोणालाही दिसत नाही. फोनच्या सेटिंग्जमध्ये या ॲपला लोकेशनची परवानगी द्या.',
    hi: 'आपकी लोकेशन किसी को नहीं दिख रही। फ़ोन की सेटिंग में इस ऐप को लोकेशन की अनुमति दें।',
  },
  noFix: {
    en: 'Looking for GPS. Check that location is switched on.',
    mr: 'GPS शोधत आहोत. लोकेशन सुरू आहे ना ते पाहा.',
    hi: 'GPS खोज रहे हैं। देखें कि लोकेशन चालू है।',
  },
  paused: {
    en: 'No signal. Sharing your position resumes by itself.',
    mr: 'सिग्नल नाही. ठिकाण शेअर करणे आपोआप पुन्हा सुरू होईल.',
    hi: 'सिग्नल नहीं है। लोकेशन शेयर होना अपने आप फिर शुरू होगा।',
  },
  sharing: {
    en: 'The customer sees your position. Keep this app open.',
    mr: 'ग्राहकाला तुमचे ठिकाण दिसत आहे. हे ॲप उघडे ठेवा.',
    hi: 'ग्राहक को आपकी लोकेशन दिख रही है। यह ऐप खुला रखें।',
  },
});

import { phrases } from '@shared/phrase';

export const trackingTexts = phrases({
  title: { en: 'Tracking', mr: 'मागोवा', hi: 'ट्रैकिंग' },
  map: {
    en: 'Map of the breakdown and the mechanic',
    mr: 'बिघाडाचे ठिकाण आणि मेकॅनिक यांचा नकाशा',
    hi: 'ख़राबी की जगह और मैकेनिक का नक्शा',
  },
  you: { en: 'Your vehicle', mr: 'तुमचे वाहन', hi: 'आपका वाहन' },
  away: { en: '{distance} away · {age}', mr: '{distance} दूर · {age}', hi: '{distance} दूर · {age}' },
  safety: { en: 'While you wait', mr: 'वाट पाहताना', hi: 'इंतज़ार के दौरान' },
  bikeSafety: {
    en: 'Wheel the bike off the road, and wait well away from traffic, where you can be seen.',
    mr: 'गाडी रस्त्याच्या बाजूला घ्या आणि रहदारीपासून दूर, दिसाल अशा जागी थांबा.',
    hi: 'बाइक सड़क से हटा लें और ट्रैफ़िक से दूर, ऐसी जगह रुकें जहाँ आप दिखें।',
  },
  carSafety: {
    en: 'Switch on the hazard lights. Get out on the side away from traffic, and wait off the road.',
    mr: 'हॅझर्ड लाइट लावा. रहदारीच्या विरुद्ध बाजूने उतरा आणि रस्त्यापासून दूर थांबा.',
    hi: 'हैज़र्ड लाइट जलाएँ। ट्रैफ़िक की उलटी तरफ़ से उतरें और सड़क से हटकर रुकें।',
  },
  closing: {
    en: 'If no mechanic is assigned by {time}, this request expires.',
    mr: '{time} पर्यंत मेकॅनिक नेमला नाही तर या विनंतीची मुदत संपेल.',
    hi: '{time} तक मैकेनिक तय नहीं हुआ तो यह अनुरोध समाप्त हो जाएगा।',
  },
  reference: { en: 'Job reference', mr: 'कामाचा क्रमांक', hi: 'काम का नंबर' },
  referenceWhy: {
    en: 'Ask the mechanic to say it before work starts.',
    mr: 'काम सुरू होण्याआधी मेकॅनिकला हा क्रमांक विचारा.',
    hi: 'काम शुरू होने से पहले मैकेनिक से यह नंबर पूछें।',
  },
  correctPin: { en: 'Correct the pin', mr: 'पिन दुरुस्त करा', hi: 'पिन ठीक करें' },
  savePin: { en: 'Save location', mr: 'ठिकाण जतन करा', hi: 'जगह सहेजें' },
  pinSaved: { en: 'Location updated', mr: 'ठिकाण बदलले', hi: 'जगह बदल दी गई' },
  pinTold: {
    en: 'Location updated. The mechanic has been told.',
    mr: 'ठिकाण बदलले. मेकॅनिकला कळवले आहे.',
    hi: 'जगह बदल दी गई। मैकेनिक को बता दिया है।',
  },
  share: { en: 'Share with family', mr: 'घरच्यांना कळवा', hi: 'परिवार के साथ शेयर करें' },
  shareWhy: {
    en: 'A live link, until the job ends. It shows no phone numbers.',
    mr: 'काम संपेपर्यंत चालणारी लिंक. त्यात फोन नंबर दिसत नाहीत.',
    hi: 'काम ख़त्म होने तक चलने वाला लिंक। इसमें फ़ोन नंबर नहीं दिखते।',
  },
  shareMessage: {
    en: 'My vehicle has broken down and I have asked for a mechanic. Follow it here: {link}',
    mr: 'माझी गाडी बंद पडली असून मी मेकॅनिक बोलावला आहे. इथे पाहा: {link}',
    hi: 'मेरी गाड़ी ख़राब हो गई है और मैंने मैकेनिक बुलाया है। यहाँ देखें: {link}',
  },
  stopSharing: { en: 'Stop sharing', mr: 'शेअर करणे थांबवा', hi: 'शेयर करना बंद करें' },
  stopped: { en: 'The link no longer works', mr: 'ही लिंक आता चालणार नाही', hi: 'यह लिंक अब नहीं चलेगा' },
  cancel: { en: 'Cancel request', mr: 'विनंती रद्द करा', hi: 'अनुरोध रद्द करें' },
  cancelTooLate: {
    en: 'Not cancelled: the mechanic has arrived.',
    mr: 'रद्द झाली नाही: मेकॅनिक पोहोचले आहेत.',
    hi: 'रद्द नहीं हुआ: मैकेनिक पहुँच गए हैं।',
  },
  cancelAsk: { en: 'Cancel this request?', mr: 'ही विनंती रद्द करायची?', hi: 'यह अनुरोध रद्द करें?' },
  cancelWhy: {
    en: 'No mechanic will come. A new request starts at the back of the queue.',
    mr: 'मेकॅनिक येणार नाही. नवी विनंती रांगेत शेवटी लागेल.',
    hi: 'मैकेनिक नहीं आएगा। नया अनुरोध कतार में आख़िर में लगेगा।',
  },
  cancelYes: { en: 'Yes, cancel it', mr: 'हो, रद्द करा', hi: 'हाँ, रद्द करें' },
  cancelNo: { en: 'Keep waiting', mr: 'वाट पाहत राहा', hi: 'इंतज़ार जारी रखें' },
  home: { en: 'Back to Home', mr: 'होमवर जा', hi: 'होम पर जाएँ' },
});

/** The line under the status: what happens next, or what to do. */
export const noteTexts = phrases({
  next: { en: 'You are next in the queue.', mr: 'रांगेत पुढचा नंबर तुमचा आहे.', hi: 'कतार में अगला नंबर आपका है।' },
  place: {
    en: 'You are number {place} in the queue.',
    mr: 'रांगेत तुमचा नंबर {place} आहे.',
    hi: 'कतार में आपका नंबर {place} है।',
  },
  requested: { en: 'We have your request.', mr: 'तुमची विनंती मिळाली आहे.', hi: 'आपका अनुरोध मिल गया है।' },
  assigned: {
    en: 'You will see them on the map once they set off.',
    mr: 'ते निघाले की नकाशावर दिसतील.',
    hi: 'उनके निकलते ही वे नक्शे पर दिखेंगे।',
  },
  arrived: {
    en: 'Check the job reference with them.',
    mr: 'त्यांच्याकडून कामाचा क्रमांक तपासा.',
    hi: 'उनसे काम का नंबर मिला लें।',
  },
  in_progress: { en: 'Stay clear of the traffic.', mr: 'रहदारीपासून दूर थांबा.', hi: 'ट्रैफ़िक से दूर रहें।' },
  cancelled: { en: 'No mechanic is coming.', mr: 'मेकॅनिक येणार नाही.', hi: 'मैकेनिक नहीं आएगा।' },
  expired: {
    en: 'We are sorry. This request has expired, and nobody is coming.',
    mr: 'क्षमस्व. या विनंतीची मुदत संपली असून कोणीही येणार नाही.',
    hi: 'हमें खेद है। यह अनुरोध समाप्त हो गया है और कोई नहीं आएगा।',
  },
  fixed: {
    en: 'Your vehicle is fixed. Safe journey.',
    mr: 'तुमची गाडी दुरुस्त झाली. प्रवास सुखाचा होवो.',
    hi: 'आपकी गाड़ी ठीक हो गई। सफ़र सुरक्षित रहे।',
  },
  needs_tow: {
    en: 'It could not be repaired at the roadside, and must be towed to a workshop.',
    mr: 'गाडी जागेवर दुरुस्त होऊ शकली नाही; ती गॅरेजपर्यंत टो करावी लागेल.',
    hi: 'गाड़ी मौके पर ठीक नहीं हो सकी; इसे वर्कशॉप तक टो करना होगा।',
  },
  not_fixed: {
    en: 'The mechanic could not repair it.',
    mr: 'मेकॅनिकला गाडी दुरुस्त करता आली नाही.',
    hi: 'मैकेनिक गाड़ी ठीक नहीं कर सके।',
  },
  customer_absent: {
    en: 'The mechanic could not find you at the pin.',
    mr: 'पिनच्या ठिकाणी मेकॅनिकला तुम्ही भेटला नाहीत.',
    hi: 'पिन की जगह पर मैकेनिक को आप नहीं मिले।',
  },
});

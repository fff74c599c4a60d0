import { phrases } from '@shared/phrase';

export const verdictTexts = phrases({
  stop: {
    en: 'Safe to drive on? No. Stop somewhere safe and have it checked first.',
    mr: 'पुढे चालवणे सुरक्षित आहे का? नाही. सुरक्षित ठिकाणी थांबा आणि आधी तपासून घ्या.',
    hi: 'आगे चलाना सुरक्षित है? नहीं। सुरक्षित जगह रुकें और पहले जाँच कराएँ।',
  },
  gently: {
    en: 'Safe to drive on? Only gently, and only as far as a workshop.',
    mr: 'पुढे चालवणे सुरक्षित आहे का? फक्त सावकाश, आणि फक्त गॅरेजपर्यंत.',
    hi: 'आगे चलाना सुरक्षित है? सिर्फ़ धीरे-धीरे, और सिर्फ़ गैराज तक।',
  },
  soon: {
    en: 'Safe to drive on? Usually yes, if it runs normally and nothing on the dashboard is red. Have it checked within a few days.',
    mr: 'पुढे चालवणे सुरक्षित आहे का? वाहन नीट चालत असेल आणि डॅशबोर्डवर काहीही लाल नसेल तर सहसा हो. काही दिवसांत तपासून घ्या.',
    hi: 'आगे चलाना सुरक्षित है? गाड़ी ठीक चल रही हो और डैशबोर्ड पर कुछ लाल न हो तो आम तौर पर हाँ। कुछ दिनों में जाँच करा लें।',
  },
});

export const guideTexts = phrases({
  codesRead: {
    en: 'I read these codes from your file: {codes}. Please check them against it, as I can misread or miss one.',
    mr: 'तुमच्या फाइलमध्ये मला हे कोड दिसले: {codes}. माझी वाचण्यात चूक होऊ शकते, म्हणून एकदा पडताळून पाहा.',
    hi: 'आपकी फ़ाइल में मुझे ये कोड मिले: {codes}। मुझसे पढ़ने में चूक हो सकती है, इसलिए एक बार मिला लें।',
  },
  noCodesRead: {
    en: 'I could not find a trouble code in that report. If it shows one, such as P0301, type it here or send a sharper picture.',
    mr: 'त्या रिपोर्टमध्ये मला ट्रबल कोड सापडला नाही. त्यात P0301 सारखा कोड असेल तर तो इथे लिहा किंवा अधिक स्पष्ट फोटो पाठवा.',
    hi: 'उस रिपोर्ट में मुझे कोई ट्रबल कोड नहीं मिला। उसमें P0301 जैसा कोड हो तो यहाँ लिखें या ज़्यादा साफ़ फ़ोटो भेजें।',
  },
  cannotSee: {
    en: 'I can read trouble codes in a photo, but I cannot tell what else it shows.',
    mr: 'मी फोटोतील ट्रबल कोड वाचू शकतो, पण त्यात आणखी काय आहे ते मला ओळखता येत नाही.',
    hi: 'मैं फ़ोटो में ट्रबल कोड पढ़ सकता हूँ, पर उसमें और क्या है यह नहीं पहचान सकता।',
  },
  moreCodes: {
    en: 'Also found: {codes}. Send any of them to hear more.',
    mr: 'हेही कोड आढळले: {codes}. अधिक माहितीसाठी त्यातला कोणताही पाठवा.',
    hi: 'ये कोड भी मिले: {codes}। ज़्यादा जानने के लिए इनमें से कोई भी भेजें।',
  },
  askColourAndPlace: {
    en: 'What colour is the fluid, and where is it dripping: at the front, in the middle, at the rear or by a wheel? Dab it with white paper to see the colour.',
    mr: 'गळणाऱ्या द्रवाचा रंग कोणता आहे, आणि तो कुठे गळतो आहे: पुढे, मध्यभागी, मागे की चाकाजवळ? रंग पाहण्यासाठी पांढऱ्या कागदाने टिपा.',
    hi: 'रिस रहे तरल का रंग क्या है, और वह कहाँ टपक रहा है: आगे, बीच में, पीछे या पहिए के पास? रंग देखने के लिए सफ़ेद कागज़ से छुएँ।',
  },
  askColour: {
    en: 'What colour is the fluid? Dab it with white paper to see.',
    mr: 'द्रवाचा रंग कोणता आहे? पांढऱ्या कागदाने टिपून पाहा.',
    hi: 'तरल का रंग क्या है? सफ़ेद कागज़ से छूकर देखें।',
  },
  askPlace: {
    en: 'Where is it dripping? By a wheel it could be brake fluid, and then you should not drive.',
    mr: 'ते कुठे गळते आहे? चाकाजवळ असेल तर ते ब्रेक फ्लुइड असू शकते; तसे असल्यास वाहन चालवू नका.',
    hi: 'यह कहाँ टपक रहा है? पहिए के पास हो तो ब्रेक फ़्लुइड हो सकता है; ऐसे में गाड़ी न चलाएँ।',
  },
  /** For a message that was not understood, which may tell of an emergency. */
  describe: {
    en: 'If anyone is in danger, call 112 now. Otherwise, tell me what you see, hear or smell, or send a trouble code such as P0301. I know the common faults of bikes and cars. I cannot send a mechanic myself: use Get Help for that.',
    mr: 'कोणाला धोका असेल तर लगेच 112 वर कॉल करा. नसेल तर तुम्हाला काय दिसते, ऐकू येते किंवा कसला वास येतो ते सांगा, किंवा P0301 सारखा ट्रबल कोड पाठवा. मला बाइक आणि कारचे नेहमीचे बिघाड माहीत आहेत. मी स्वतः मेकॅनिक पाठवू शकत नाही: त्यासाठी “मदत मागवा” वापरा.',
    hi: 'किसी को खतरा हो तो तुरंत 112 पर कॉल करें। नहीं तो बताइए कि क्या दिख रहा है, कैसी आवाज़ या गंध आ रही है, या P0301 जैसा ट्रबल कोड भेजें। मुझे बाइक और कार की आम खराबियाँ पता हैं। मैं खुद मैकेनिक नहीं भेज सकता: उसके लिए “मदद बुलाएँ” दबाएँ।',
  },
  safetyNote: {
    en: 'Safety note: this is guidance, not a diagnosis. Stay clear of traffic, and call 112 if anyone is in danger. For a mechanic, use Get Help.',
    mr: 'सुरक्षा सूचना: हे मार्गदर्शन आहे, निदान नाही. रहदारीपासून दूर राहा आणि कोणाला धोका असल्यास 112 वर कॉल करा. मेकॅनिकसाठी “मदत मागवा” वापरा.',
    hi: 'सुरक्षा सूचना: यह सलाह है, पक्की जाँच नहीं। ट्रैफ़िक से दूर रहें और किसी को खतरा हो तो 112 पर कॉल करें। मैकेनिक के लिए “मदद बुलाएँ” दबाएँ।',
  },
});

/** Answers that a tap can send. Each holds a word that the leak cues know. */
export const colourAnswers = phrases({
  dark: { en: 'Black or brown', mr: 'काळा किंवा तपकिरी', hi: 'काला या भूरा' },
  coolant: { en: 'Green or pink', mr: 'हिरवा किंवा गुलाबी', hi: 'हरा या गुलाबी' },
  red: { en: 'Red', mr: 'लाल', hi: 'लाल' },
  amber: { en: 'Yellow', mr: 'पिवळा', hi: 'पीला' },
  clear: { en: 'Clear', mr: 'पाण्यासारखा', hi: 'पानी जैसा' },
});

export const placeAnswers = phrases({
  front: { en: 'At the front', mr: 'पुढे', hi: 'आगे' },
  middle: { en: 'In the middle', mr: 'मध्यभागी', hi: 'बीच में' },
  rear: { en: 'At the rear', mr: 'मागे', hi: 'पीछे' },
  wheel: { en: 'By a wheel', mr: 'चाकाजवळ', hi: 'पहिए के पास' },
});

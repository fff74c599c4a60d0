import { phrases } from '@shared/phrase';

export const vehicleTexts = phrases({
  vehicles: { en: 'Vehicles', mr: 'वाहने', hi: 'वाहन' },
  add: { en: 'Add vehicle', mr: 'वाहन जोडा', hi: 'वाहन जोड़ें' },
  edit: { en: 'Edit vehicle', mr: 'वाहन बदला', hi: 'वाहन बदलें' },
  save: { en: 'Save vehicle', mr: 'वाहन जतन करा', hi: 'वाहन सहेजें' },
  delete: { en: 'Delete vehicle', mr: 'वाहन हटवा', hi: 'वाहन हटाएँ' },
  deleteQuestion: { en: 'Delete {plate}?', mr: '{plate} हटवायचे?', hi: '{plate} हटाएँ?' },
  deleteNote: {
    en: 'Its past requests stay in your History.',
    mr: 'त्याच्या जुन्या विनंत्या इतिहासात राहतील.',
    hi: 'इसके पुराने अनुरोध इतिहास में बने रहेंगे।',
  },
  none: { en: 'No vehicles yet', mr: 'अजून एकही वाहन नाही', hi: 'अभी कोई वाहन नहीं' },
  noneHint: {
    en: 'Add yours now, and getting help will need no typing.',
    mr: 'आत्ताच जोडा, म्हणजे मदत मागवताना काही लिहावे लागणार नाही.',
    hi: 'अभी जोड़ लें, फिर मदद बुलाते समय कुछ लिखना नहीं पड़ेगा।',
  },
  gone: {
    en: 'This vehicle is not in your list',
    mr: 'हे वाहन तुमच्या यादीत नाही',
    hi: 'यह वाहन आपकी सूची में नहीं है',
  },
  more: { en: 'Show more', mr: 'आणखी दाखवा', hi: 'और दिखाएँ' },
  type: { en: 'Vehicle type', mr: 'वाहनाचा प्रकार', hi: 'वाहन का प्रकार' },
  make: { en: 'Make', mr: 'कंपनी', hi: 'कंपनी' },
  model: { en: 'Model', mr: 'मॉडेल', hi: 'मॉडल' },
  year: { en: 'Year', mr: 'वर्ष', hi: 'साल' },
  plate: { en: 'Registration number', mr: 'नोंदणी क्रमांक', hi: 'रजिस्ट्रेशन नंबर' },
  example: { en: 'e.g. {example}', mr: 'उदा. {example}', hi: 'जैसे {example}' },
  unusualPlate: {
    en: 'This looks unusual. Check it against your plate; you can still save it.',
    mr: 'हा क्रमांक वेगळा वाटतो. नंबरप्लेटशी ताडून पाहा; तरीही जतन करता येईल.',
    hi: 'यह नंबर असामान्य लगता है। नंबर प्लेट से मिला लें; फिर भी सहेज सकते हैं।',
  },
});

import { phrases } from '@shared/phrase';

export const phoneInTexts = phrases({
  phone: { en: 'Caller’s number', mr: 'कॉल करणाऱ्याचा नंबर', hi: 'कॉल करने वाले का नंबर' },
  phoneHint: {
    en: 'The number that they sign in with.',
    mr: 'ते ज्या नंबरने साइन इन करतात तो.',
    hi: 'वह नंबर जिससे वे साइन इन करते हैं।',
  },
  closed: {
    en: 'No request can be opened until then.',
    mr: 'तोपर्यंत विनंती नोंदवता येणार नाही.',
    hi: 'तब तक कोई अनुरोध दर्ज नहीं हो सकता।',
  },
  find: { en: 'Find customer', mr: 'ग्राहक शोधा', hi: 'ग्राहक खोजें' },
  hasOpen: {
    en: '{name} has an open request already.',
    mr: '{name} यांची एक विनंती आधीच सुरू आहे.',
    hi: '{name} का एक अनुरोध पहले से चालू है।',
  },
  view: { en: 'View it', mr: 'ती पहा', hi: 'उसे देखें' },
  change: { en: 'Change caller', mr: 'दुसरा ग्राहक निवडा', hi: 'दूसरा ग्राहक चुनें' },
  vehicle: { en: 'Vehicle', mr: 'वाहन', hi: 'वाहन' },
  addVehicle: { en: 'Add a vehicle', mr: 'वाहन जोडा', hi: 'वाहन जोड़ें' },
  chooseVehicle: {
    en: 'Choose the vehicle, or save a new one.',
    mr: 'वाहन निवडा किंवा नवे जतन करा.',
    hi: 'वाहन चुनें या नया सहेजें।',
  },
  problem: { en: 'Problem', mr: 'समस्या', hi: 'समस्या' },
  description: { en: 'What the caller says', mr: 'कॉल करणारे काय सांगतात', hi: 'कॉल करने वाले ने क्या बताया' },
  place: { en: 'Place', mr: 'ठिकाण', hi: 'जगह' },
  landmark: { en: 'Landmark (optional)', mr: 'जवळची खूण (ऐच्छिक)', hi: 'पास की पहचान (वैकल्पिक)' },
  rangIn: { en: 'The customer rang in', mr: 'ग्राहकाने फोन केला', hi: 'ग्राहक ने फ़ोन किया' },
  unconfirmed: {
    en: 'Not confirmed yet. Send it again once you are online; it will not be opened twice.',
    mr: 'अजून खात्री झालेली नाही. ऑनलाइन आल्यावर पुन्हा पाठवा; विनंती दोनदा नोंदवली जाणार नाही.',
    hi: 'अभी पुष्टि नहीं हुई। ऑनलाइन होने पर फिर भेजें; अनुरोध दो बार दर्ज नहीं होगा।',
  },
  clash: {
    en: '#{ref} is open for this caller already, with other details than these.',
    mr: 'या ग्राहकाची विनंती #{ref} आधीच सुरू आहे, पण तिचा तपशील यापेक्षा वेगळा आहे.',
    hi: 'इस ग्राहक का अनुरोध #{ref} पहले से चालू है, पर उसका ब्योरा इससे अलग है।',
  },
  replace: { en: 'Cancel it and open this one', mr: 'ती रद्द करून ही नोंदवा', hi: 'उसे रद्द करके यह दर्ज करें' },
  replaced: {
    en: 'Replaced by a corrected request',
    mr: 'दुरुस्त केलेली नवी विनंती नोंदवली',
    hi: 'सुधारा हुआ नया अनुरोध दर्ज किया',
  },
  open: { en: 'Open request', mr: 'विनंती नोंदवा', hi: 'अनुरोध दर्ज करें' },
});

import { phrases } from '@shared/phrase';

export const helpTexts = phrases({
  vehicle: { en: 'Vehicle', mr: 'वाहन', hi: 'वाहन' },
  problem: { en: 'Problem', mr: 'अडचण', hi: 'समस्या' },
  place: { en: 'Location', mr: 'ठिकाण', hi: 'जगह' },
  askVehicle: {
    en: 'Which vehicle needs help?',
    mr: 'कोणत्या वाहनाला मदत हवी?',
    hi: 'किस वाहन को मदद चाहिए?',
  },
  askProblem: { en: 'What is wrong?', mr: 'काय बिघडले आहे?', hi: 'क्या ख़राबी है?' },
  askPlace: { en: 'Where are you?', mr: 'तुम्ही कुठे आहात?', hi: 'आप कहाँ हैं?' },
  another: { en: 'Add another vehicle', mr: 'दुसरे वाहन जोडा', hi: 'दूसरा वाहन जोड़ें' },
  chooseVehicle: { en: 'Choose a vehicle.', mr: 'वाहन निवडा.', hi: 'वाहन चुनें।' },
  chooseProblem: { en: 'Choose what is wrong.', mr: 'काय बिघडले ते निवडा.', hi: 'ख़राबी चुनें।' },
  checkDescription: { en: 'Check the description.', mr: 'वर्णन तपासा.', hi: 'विवरण जाँचें।' },
  checkAddress: { en: 'Check the address.', mr: 'पत्ता तपासा.', hi: 'पता जाँचें।' },
  checkLandmark: { en: 'Shorten the landmark.', mr: 'खूण थोडक्यात लिहा.', hi: 'पास की पहचान छोटी करें।' },
  needsPin: { en: 'Put the pin on the map.', mr: 'नकाशावर पिन ठेवा.', hi: 'नक्शे पर पिन रखें।' },
  movePin: {
    en: 'The pin is outside the covered area.',
    mr: 'पिन सेवा क्षेत्राबाहेर आहे.',
    hi: 'पिन सेवा क्षेत्र से बाहर है।',
  },
  checkPin: {
    en: 'If the pin is right, submit again.',
    mr: 'पिन बरोबर असल्यास पुन्हा पाठवा.',
    hi: 'पिन सही हो तो फिर से भेजें।',
  },
  description: { en: 'Description', mr: 'वर्णन', hi: 'विवरण' },
  descriptionHint: {
    en: 'Tap a phrase, or use your own words.',
    mr: 'एखादे वाक्य टॅप करा किंवा स्वतःच्या शब्दांत लिहा.',
    hi: 'कोई वाक्य टैप करें या अपने शब्दों में लिखें।',
  },
  landmark: { en: 'Landmark (optional)', mr: 'जवळची खूण (ऐच्छिक)', hi: 'पास की पहचान (वैकल्पिक)' },
  landmarkExample: { en: 'Opposite the petrol pump', mr: 'पेट्रोल पंपासमोर', hi: 'पेट्रोल पंप के सामने' },
  submit: { en: 'Submit request', mr: 'विनंती पाठवा', hi: 'अनुरोध भेजें' },
  unconfirmed: { en: 'Not confirmed yet', mr: 'अजून खात्री झालेली नाही', hi: 'अभी पुष्टि नहीं हुई' },
  unconfirmedWhy: {
    en: 'Keep this screen open. We keep trying, and never send two mechanics.',
    mr: 'हा स्क्रीन उघडा ठेवा. आम्ही प्रयत्न करत राहू; विनंती दोनदा जाणार नाही.',
    hi: 'यह स्क्रीन खुली रखें। हम कोशिश करते रहेंगे; अनुरोध दो बार नहीं जाएगा।',
  },
  offline: {
    en: 'A request needs a connection. Your answers are kept.',
    mr: 'विनंतीसाठी इंटरनेट लागते. तुमची माहिती जतन केली आहे.',
    hi: 'अनुरोध के लिए इंटरनेट चाहिए। आपकी जानकारी सहेजी हुई है।',
  },
  alreadyOpen: {
    en: 'You already have an open request.',
    mr: 'तुमची एक विनंती आधीच सुरू आहे.',
    hi: 'आपका एक अनुरोध पहले से चालू है।',
  },
  placeNotSent: {
    en: 'Your last change of location was not sent. Use “Correct the pin”.',
    mr: 'ठिकाणातला शेवटचा बदल पाठवला गेला नाही. “पिन दुरुस्त करा” वापरा.',
    hi: 'जगह का आख़िरी बदलाव नहीं भेजा गया। “पिन ठीक करें” इस्तेमाल करें।',
  },
});

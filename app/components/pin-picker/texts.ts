import { phrases } from '@shared/phrase';

export const texts = phrases({
  map: { en: 'Map of the covered area', mr: 'सेवा क्षेत्राचा नकाशा', hi: 'सेवा क्षेत्र का नक्शा' },
  pin: { en: 'Where the vehicle is', mr: 'वाहन कुठे आहे', hi: 'वाहन कहाँ है' },
  locate: { en: 'Use my location', mr: 'माझे ठिकाण वापरा', hi: 'मेरी लोकेशन इस्तेमाल करें' },
  locating: { en: 'Finding your location…', mr: 'तुमचे ठिकाण शोधत आहोत…', hi: 'आपकी लोकेशन ढूँढ रहे हैं…' },
  denied: { en: 'Location is off for this app', mr: 'या ॲपसाठी लोकेशन बंद आहे', hi: 'इस ऐप के लिए लोकेशन बंद है' },
  unavailable: {
    en: 'We could not find your location',
    mr: 'तुमचे ठिकाण सापडले नाही',
    hi: 'आपकी लोकेशन नहीं मिली',
  },
  setByHand: {
    en: 'Set the pin by hand: tap the map, or search for the place.',
    mr: 'पिन स्वतः ठेवा: नकाशावर टॅप करा किंवा ठिकाण शोधा.',
    hi: 'पिन खुद लगाएँ: नक्शे पर टैप करें या जगह खोजें।',
  },
  noPin: { en: 'Set the pin first', mr: 'आधी पिन ठेवा', hi: 'पहले पिन लगाएँ' },
  checkPin: { en: 'Check the pin', mr: 'पिन तपासा', hi: 'पिन जाँचें' },
  rough: {
    en: 'Your location may be {distance} out. Drag the pin to the vehicle.',
    mr: 'तुमचे ठिकाण {distance} चुकलेले असू शकते. पिन वाहनापर्यंत ओढा.',
    hi: 'आपकी लोकेशन {distance} तक गलत हो सकती है। पिन को वाहन तक खींचें।',
  },
  townCentre: {
    en: 'The pin is only at the middle of the city. Tap the exact spot, or search for the locality.',
    mr: 'पिन फक्त शहराच्या मध्यावर आहे. नेमक्या ठिकाणी टॅप करा किंवा परिसराचे नाव शोधा.',
    hi: 'पिन सिर्फ़ शहर के बीच में है। सही जगह पर टैप करें या इलाके का नाम खोजें।',
  },
  isVehicleHere: {
    en: 'Is the vehicle at the pin?',
    mr: 'वाहन पिनच्या ठिकाणीच आहे का?',
    hi: 'क्या गाड़ी पिन वाली जगह पर ही है?',
  },
  sendHere: { en: 'Yes, it is here', mr: 'हो, इथेच आहे', hi: 'हाँ, यहीं है' },
  moveIt: { en: 'Move the pin', mr: 'पिन हलवा', hi: 'पिन खिसकाएँ' },
  checking: { en: 'Checking this place…', mr: 'हे ठिकाण तपासत आहोत…', hi: 'यह जगह जाँच रहे हैं…' },
  covered: { en: 'Covered: {region}', mr: 'सेवा उपलब्ध: {region}', hi: 'सेवा उपलब्ध: {region}' },
  dragHint: {
    en: 'Tap the exact spot, or hold and drag the pin.',
    mr: 'नेमक्या जागी टॅप करा, किंवा पिन धरून ओढा.',
    hi: 'सही जगह पर टैप करें, या पिन को दबाकर खींचें।',
  },
  unknown: {
    en: 'We could not look up this place',
    mr: 'या ठिकाणाची माहिती मिळाली नाही',
    hi: 'इस जगह की जानकारी नहीं मिली',
  },
  typeAddress: {
    en: 'Type the address. We check coverage when you send.',
    mr: 'पत्ता टाइप करा. पाठवताना आम्ही सेवा क्षेत्र तपासू.',
    hi: 'पता टाइप करें। भेजते समय हम सेवा क्षेत्र जाँच लेंगे।',
  },
  outside: { en: 'Not yet available here', mr: 'येथे सेवा अजून उपलब्ध नाही', hi: 'यहाँ सेवा अभी उपलब्ध नहीं है' },
  nearest: {
    en: 'The nearest covered area is {region}, {distance} away.',
    mr: 'सर्वात जवळचे सेवा क्षेत्र {region} आहे, {distance} अंतरावर.',
    hi: 'सबसे नज़दीकी सेवा क्षेत्र {region} है, {distance} दूर।',
  },
  tellMe: { en: 'Tell me when you arrive', mr: 'येथे सेवा सुरू झाल्यावर कळवा', hi: 'यहाँ सेवा शुरू होने पर बताएँ' },
  consent: {
    en: 'We keep this place to about a kilometre, and send one notification.',
    mr: 'आम्ही हे ठिकाण साधारण एक किलोमीटरपर्यंतच नोंदवतो आणि एकच सूचना पाठवतो.',
    hi: 'हम यह जगह लगभग एक किलोमीटर तक ही दर्ज करते हैं और एक ही सूचना भेजते हैं।',
  },
  willTell: {
    en: 'We will tell you when we cover this place.',
    mr: 'येथे सेवा सुरू झाल्यावर आम्ही तुम्हाला कळवू.',
    hi: 'यहाँ सेवा शुरू होने पर हम आपको बताएँगे।',
  },
  undo: { en: 'Undo', mr: 'मागे घ्या', hi: 'वापस लें' },
  cities: {
    en: 'Is the vehicle in a covered city?',
    mr: 'वाहन सेवा असलेल्या शहरात आहे का?',
    hi: 'क्या वाहन सेवा वाले शहर में है?',
  },
  address: { en: 'Address', mr: 'पत्ता', hi: 'पता' },
  useFound: { en: 'Use “{address}”', mr: '“{address}” वापरा', hi: '“{address}” इस्तेमाल करें' },
  search: {
    en: 'Search a place or paste coordinates',
    mr: 'ठिकाण शोधा किंवा निर्देशांक पेस्ट करा',
    hi: 'जगह खोजें या निर्देशांक पेस्ट करें',
  },
  searchShort: { en: 'Place or coordinates', mr: 'ठिकाण किंवा निर्देशांक', hi: 'जगह या निर्देशांक' },
  searching: { en: 'Searching…', mr: 'शोधत आहोत…', hi: 'खोज रहे हैं…' },
  noPlaces: {
    en: 'No place by that name. Try a nearby locality, or tap the map.',
    mr: 'या नावाचे ठिकाण नाही. जवळचा परिसर शोधा किंवा नकाशावर टॅप करा.',
    hi: 'इस नाम की कोई जगह नहीं मिली। पास का इलाका खोजें या नक्शे पर टैप करें।',
  },
  goToCoordinates: { en: 'Go to these coordinates', mr: 'या निर्देशांकांवर जा', hi: 'इन निर्देशांकों पर जाएँ' },
  notCovered: { en: 'Not covered', mr: 'सेवा नाही', hi: 'सेवा नहीं' },
});

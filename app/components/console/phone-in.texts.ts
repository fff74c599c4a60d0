import { phrases } from '@shared/phrase';

export const phoneInTexts = phrases({
  phone: { en: 'Caller’s number', mr: 'कॉल करणाऱ्याचा नंबर', hi: 'कॉल करने वाले का नंबर' },
  phoneHint: {
    en: 'The number that they sign in with.',
    mr: 'ते ज्या नंबरने साइन इन करतात तो.',
    hi: 'वह नंबर जिससे वे साइन इन करते हैं।',
  },
  find: { en: 'Find customer', mr: 'ग्राहक शोधा', hi: 'ग्राहक खोजें' },
  hasOpen: {
    en: '{name} has an open request already.',
    mr: '{name} यांची एक विनंती आधीच सुरू आहे.',
    hi: '{name} का एक अनुरोध पहले से चालू है।',
  },
  view: { en: 'View it', mr: 'ती पहा', hi: 'उसे देखें' },
  vehicle: { en: 'Vehicle', mr: 'वाहन', hi: 'वाहन' },
  addVehicle: { en: 'Add a vehicle', mr: 'वाहन जोडा', hi: 'वाहन जोड़ें' },
  chooseVehicle: { en: 'Choose the vehicle.', mr: 'वाहन निवडा.', hi: 'वाहन चुनें।' },
  problem: { en: 'Problem', mr: 'समस्या', hi: 'समस्या' },
  description: { en: 'What the caller says', mr: 'कॉल करणारे काय सांगतात', hi: 'कॉल करने वाले ने क्या बताया' },
  place: { en: 'Place', mr: 'ठिकाण', hi: 'जगह' },
  landmark: { en: 'Landmark (optional)', mr: 'जवळची खूण (ऐच्छिक)', hi: 'पास की पहचान (वैकल्पिक)' },
  rangIn: { en: 'The customer rang in', mr: 'ग्राहकाने फोन केला', hi: 'ग्राहक ने फ़ोन किया' },
  open: { en: 'Open request', mr: 'विनंती नोंदवा', hi: 'अनुरोध दर्ज करें' },
});

import { phrases } from '@shared/phrase';

export const teamTexts = phrases({
  title: { en: 'Team', mr: 'टीम', hi: 'टीम' },
  search: { en: 'Search by name or phone', mr: 'नाव किंवा फोनने शोधा', hi: 'नाम या फ़ोन से खोजें' },
  all: { en: 'All', mr: 'सर्व', hi: 'सभी' },
  add: { en: 'Add mechanic', mr: 'मेकॅनिक जोडा', hi: 'मैकेनिक जोड़ें' },
  added: {
    en: 'Added. Verify {name} before sending them out.',
    mr: 'जोडले. पाठवण्यापूर्वी {name} यांची पडताळणी करा.',
    hi: 'जोड़ा गया। भेजने से पहले {name} को सत्यापित करें।',
  },
  isCustomer: {
    en: 'This number is the customer {name}',
    mr: 'हा नंबर {name} या ग्राहकाचा आहे',
    hi: 'यह नंबर ग्राहक {name} का है',
  },
  isCustomerWhy: {
    en: 'As a mechanic they will be named {name}, and cannot ask for help or use a plan.',
    mr: 'मेकॅनिक म्हणून त्यांचे नाव {name} होईल, आणि त्यांना मदत मागवता किंवा प्लॅन वापरता येणार नाही.',
    hi: 'मैकेनिक के रूप में उनका नाम {name} होगा, और वे मदद नहीं बुला सकेंगे, न प्लान इस्तेमाल कर सकेंगे।',
  },
  makeMechanic: { en: 'Make them a mechanic', mr: 'मेकॅनिक करा', hi: 'मैकेनिक बनाएँ' },
  none: { en: 'No mechanics yet', mr: 'अजून मेकॅनिक नाहीत', hi: 'अभी कोई मैकेनिक नहीं' },
  noneWhy: {
    en: 'Add one by phone number, then verify them.',
    mr: 'फोन नंबरने जोडा, मग पडताळणी करा.',
    hi: 'फ़ोन नंबर से जोड़ें, फिर सत्यापित करें।',
  },
  noMatch: { en: 'No mechanic matches', mr: 'जुळणारा मेकॅनिक नाही', hi: 'कोई मैकेनिक नहीं मिला' },
  noMatchWhy: {
    en: 'Try another search or filter.',
    mr: 'दुसरा शोध किंवा फिल्टर वापरा.',
    hi: 'दूसरी खोज या फ़िल्टर आज़माएँ।',
  },
  verified: { en: 'Verified', mr: 'पडताळलेले', hi: 'सत्यापित' },
  withdraw: { en: 'Withdraw verification', mr: 'पडताळणी मागे घ्या', hi: 'सत्यापन वापस लें' },
  withdrawWhy: {
    en: 'Jobs that {name} has not yet reached go back to the queue.',
    mr: '{name} अजून पोहोचले नाहीत ती कामे रांगेत परत जातील.',
    hi: 'जिन कामों पर {name} अभी नहीं पहुँचे, वे कतार में लौट जाएँगे।',
  },
  mechanic: { en: 'Mechanic', mr: 'मेकॅनिक', hi: 'मैकेनिक' },
  name: { en: 'Name', mr: 'नाव', hi: 'नाम' },
  phone: { en: 'Phone number', mr: 'फोन नंबर', hi: 'फ़ोन नंबर' },
  phoneHint: {
    en: 'They sign in with this number.',
    mr: 'याच नंबरने ते साइन इन करतील.',
    hi: 'वे इसी नंबर से साइन इन करेंगे।',
  },
  phoneFixed: {
    en: 'This is their sign-in, so it cannot be changed. If it is wrong, remove them and add them with the right number.',
    mr: 'याच नंबरने ते साइन इन करतात, म्हणून तो बदलता येत नाही. चुकीचा असल्यास त्यांना काढा आणि योग्य नंबरने पुन्हा जोडा.',
    hi: 'इसी नंबर से वे साइन इन करते हैं, इसलिए यह बदला नहीं जा सकता। गलत हो तो उन्हें हटाएँ और सही नंबर से फिर जोड़ें।',
  },
  repairs: { en: 'Repairs', mr: 'दुरुस्त करतात', hi: 'मरम्मत करते हैं' },
  chooseType: { en: 'Choose at least one.', mr: 'किमान एक निवडा.', hi: 'कम से कम एक चुनें।' },
  chooseRegion: { en: 'Choose a region', mr: 'सेवा क्षेत्र निवडा', hi: 'सेवा क्षेत्र चुनें' },
  needsRegion: { en: 'Choose where they work.', mr: 'ते कुठे काम करतात ते निवडा.', hi: 'चुनें कि वे कहाँ काम करते हैं।' },
  switchedOff: { en: 'Switched off', mr: 'बंद आहे', hi: 'बंद है' },
  remove: { en: 'Remove from team', mr: 'टीममधून काढा', hi: 'टीम से हटाएँ' },
  removeName: { en: 'Remove {name}?', mr: '{name} यांना काढायचे?', hi: '{name} को हटाएँ?' },
  removeWhy: {
    en: 'Their account becomes a customer’s. Past jobs are kept.',
    mr: 'त्यांचे खाते ग्राहकाचे होईल. पूर्वीची कामे तशीच राहतील.',
    hi: 'उनका खाता ग्राहक का खाता बन जाएगा। पिछले काम बने रहेंगे।',
  },
});

import { phrases } from '@shared/phrase';

export const texts = phrases({
  regions: { en: 'Regions', mr: 'सेवा क्षेत्रे', hi: 'सेवा क्षेत्र' },
  map: { en: 'Map of regions', mr: 'सेवा क्षेत्रांचा नकाशा', hi: 'सेवा क्षेत्रों का नक्शा' },
  importFile: { en: 'Import a file', mr: 'फाइल आयात करा', hi: 'फ़ाइल इंपोर्ट करें' },
  draw: { en: 'Draw a region', mr: 'क्षेत्र रेखाटा', hi: 'क्षेत्र बनाएँ' },
  demand: { en: 'Unmet demand', mr: 'अपूर्ण मागणी', hi: 'अधूरी माँग' },
  none: { en: 'No regions yet', mr: 'अजून क्षेत्रे नाहीत', hi: 'अभी कोई क्षेत्र नहीं' },
  noneHint: {
    en: 'Import a city’s boundary file, or draw one.',
    mr: 'शहराच्या हद्दीची फाइल आयात करा किंवा हद्द रेखाटा.',
    hi: 'शहर की सीमा की फ़ाइल इंपोर्ट करें या सीमा बनाएँ।',
  },
  search: { en: 'Search regions', mr: 'क्षेत्र शोधा', hi: 'क्षेत्र खोजें' },
  noMatch: { en: 'No region has that name', mr: 'या नावाचे क्षेत्र नाही', hi: 'इस नाम का कोई क्षेत्र नहीं' },
  on: { en: 'On', mr: 'सुरू', hi: 'चालू' },
  off: { en: 'Off', mr: 'बंद', hi: 'बंद' },
  area: { en: '{area} km²', mr: '{area} चौ. किमी', hi: '{area} वर्ग किमी' },
  approximate: { en: 'Approximate', mr: 'अंदाजे', hi: 'अनुमानित' },
  mechanics: {
    en: 'Verified mechanics: {verified} of {all}',
    mr: 'पडताळलेले मेकॅनिक: {all} पैकी {verified}',
    hi: 'सत्यापित मैकेनिक: {all} में से {verified}',
  },
  openRequests: { en: 'Open requests: {count}', mr: 'चालू विनंत्या: {count}', hi: 'खुले अनुरोध: {count}' },
  edit: { en: 'Edit {name}', mr: '{name} बदला', hi: '{name} बदलें' },
  switchOnTitle: { en: 'Switch on {name}?', mr: '{name} सुरू करायचे?', hi: '{name} चालू करें?' },
  noMechanic: {
    en: 'It has no verified mechanic. Customers there could ask for help, and nobody could be sent.',
    mr: 'येथे एकही पडताळलेला मेकॅनिक नाही. ग्राहक मदत मागू शकतील, पण कोणालाही पाठवता येणार नाही.',
    hi: 'यहाँ कोई सत्यापित मैकेनिक नहीं है। ग्राहक मदद माँग सकेंगे, पर किसी को भेजा नहीं जा सकेगा।',
  },
  switchOn: { en: 'Switch on', mr: 'सुरू करा', hi: 'चालू करें' },
  switchOffTitle: { en: 'Switch off {name}?', mr: '{name} बंद करायचे?', hi: '{name} बंद करें?' },
  switchOffMessage: {
    en: 'New requests there will be refused. Open requests carry on.',
    mr: 'तेथील नव्या विनंत्या नाकारल्या जातील. चालू विनंत्या सुरू राहतील.',
    hi: 'वहाँ के नए अनुरोध नहीं लिए जाएँगे। खुले अनुरोध चलते रहेंगे।',
  },
  switchOff: { en: 'Switch off', mr: 'बंद करा', hi: 'बंद करें' },
  name: { en: 'Region name', mr: 'क्षेत्राचे नाव', hi: 'क्षेत्र का नाम' },
  add: { en: 'Add region', mr: 'क्षेत्र जोडा', hi: 'क्षेत्र जोड़ें' },
  added: {
    en: '{name} added. It is off until you switch it on.',
    mr: '{name} जोडले. तुम्ही सुरू करेपर्यंत ते बंद राहील.',
    hi: '{name} जुड़ गया। आपके चालू करने तक यह बंद रहेगा।',
  },
});

export const editorTexts = phrases({
  title: { en: 'Edit region', mr: 'क्षेत्र बदला', hi: 'क्षेत्र बदलें' },
  map: { en: 'Map of the outline', mr: 'हद्दीचा नकाशा', hi: 'सीमा का नक्शा' },
  editOutline: { en: 'Edit outline', mr: 'हद्द बदला', hi: 'सीमा बदलें' },
  howTo: {
    en: 'Tap the map to add a corner. Drag a corner to move it, or select it to remove it.',
    mr: 'कोपरा जोडण्यासाठी नकाशावर टॅप करा. हलवण्यासाठी कोपरा ओढा किंवा काढण्यासाठी तो निवडा.',
    hi: 'कोना जोड़ने के लिए नक्शे पर टैप करें। कोने को खिसकाने के लिए खींचें या हटाने के लिए चुनें।',
  },
  corner: { en: 'Corner {number}', mr: 'कोपरा {number}', hi: 'कोना {number}' },
  undo: { en: 'Undo', mr: 'मागे घ्या', hi: 'वापस लें' },
  remove: { en: 'Remove corner', mr: 'कोपरा काढा', hi: 'कोना हटाएँ' },
  startAgain: { en: 'Start again', mr: 'नव्याने सुरू करा', hi: 'फिर से शुरू करें' },
  addHere: { en: 'Add a corner at this place', mr: 'या ठिकाणी कोपरा जोडा', hi: 'इस जगह कोना जोड़ें' },
  tooFew: {
    en: 'An outline needs at least three corners. Tap the map to add them.',
    mr: 'हद्दीला किमान तीन कोपरे हवेत. ते जोडण्यासाठी नकाशावर टॅप करा.',
    hi: 'सीमा में कम से कम तीन कोने चाहिए। जोड़ने के लिए नक्शे पर टैप करें।',
  },
  approximate: {
    en: 'This outline is a rough sketch. Check it, or import the city’s own boundary file.',
    mr: 'ही हद्द अंदाजे आहे. ती तपासा किंवा शहराच्या हद्दीची अधिकृत फाइल आयात करा.',
    hi: 'यह सीमा अनुमानित है। इसे जाँचें या शहर की सीमा की आधिकारिक फ़ाइल इंपोर्ट करें।',
  },
  losesDetail: {
    en: 'This is a simplified copy. Saving a change replaces the detailed imported boundary with it.',
    mr: 'ही सोपी केलेली प्रत आहे. बदल जतन केल्यास आयात केलेल्या तपशीलवार हद्दीच्या जागी ती येईल.',
    hi: 'यह सरल की हुई प्रति है। बदलाव सहेजने पर यह इंपोर्ट की गई विस्तृत सीमा की जगह ले लेगी।',
  },
});

export const importTexts = phrases({
  intro: {
    en: 'Add a city from its boundary file',
    mr: 'हद्दीच्या फाइलवरून शहर जोडा',
    hi: 'सीमा की फ़ाइल से शहर जोड़ें',
  },
  formats: {
    en: 'GeoJSON or KML, up to 10 MB. Wards are merged into one outline, which you see before anything changes.',
    mr: 'GeoJSON किंवा KML, 10 MB पर्यंत. प्रभाग जोडून एक हद्द बनते; काहीही बदलण्याआधी ती तुम्हाला दिसेल.',
    hi: 'GeoJSON या KML, 10 MB तक। वार्ड मिलाकर एक सीमा बनती है, जो कुछ भी बदलने से पहले आपको दिखेगी।',
  },
  choose: { en: 'Choose a file', mr: 'फाइल निवडा', hi: 'फ़ाइल चुनें' },
  chooseAnother: { en: 'Choose another file', mr: 'दुसरी फाइल निवडा', hi: 'दूसरी फ़ाइल चुनें' },
  map: { en: 'Preview of the boundary', mr: 'हद्दीचे पूर्वावलोकन', hi: 'सीमा की झलक' },
  shapes: { en: 'Areas merged: {count}', mr: 'जोडलेले भाग: {count}', hi: 'मिलाए गए हिस्से: {count}' },
  parts: { en: 'Separate parts: {count}', mr: 'सुटे भाग: {count}', hi: 'अलग हिस्से: {count}' },
  holes: { en: 'Gaps left out: {count}', mr: 'वगळलेले भाग: {count}', hi: 'छोड़े गए हिस्से: {count}' },
  localities: { en: 'Localities: {count}', mr: 'परिसर: {count}', hi: 'इलाके: {count}' },
  waiting: { en: 'People waiting: {count}', mr: 'वाट पाहणारे: {count}', hi: 'इंतज़ार कर रहे लोग: {count}' },
  overlaps: { en: 'It overlaps an existing region', mr: 'हे आधीच्या क्षेत्रावर येते', hi: 'यह मौजूदा क्षेत्र पर आता है' },
  replace: { en: 'Replace the outline of {name}', mr: '{name} ची हद्द बदला', hi: '{name} की सीमा बदलें' },
  replaceHint: {
    en: '{percent}% overlap. Its mechanics and open requests stay.',
    mr: '{percent}% भाग सामाईक. तेथील मेकॅनिक आणि चालू विनंत्या तशाच राहतील.',
    hi: '{percent}% हिस्सा साझा। वहाँ के मैकेनिक और खुले अनुरोध बने रहेंगे।',
  },
  leftOut: {
    en: '{name} would no longer cover places such as {places}.',
    mr: '{name} मध्ये यांसारखी ठिकाणे राहणार नाहीत: {places}.',
    hi: '{name} में ऐसी जगहें नहीं रहेंगी: {places}।',
  },
  addNew: { en: 'Add as a new region', mr: 'नवे क्षेत्र म्हणून जोडा', hi: 'नए क्षेत्र के रूप में जोड़ें' },
  addNewHint: {
    en: 'Where two overlap, the smaller one takes the request.',
    mr: 'दोन क्षेत्रे एकमेकांवर आल्यास विनंती लहान क्षेत्राकडे जाते.',
    hi: 'दो क्षेत्र एक-दूसरे पर हों तो अनुरोध छोटे वाले को जाता है।',
  },
  replaceOutline: { en: 'Replace outline', mr: 'हद्द बदला', hi: 'सीमा बदलें' },
  replaced: {
    en: '{name} has its new outline.',
    mr: '{name} ला नवी हद्द मिळाली.',
    hi: '{name} की नई सीमा लागू हो गई।',
  },
});

export const demandTexts = phrases({
  map: { en: 'Map of people waiting', mr: 'वाट पाहणाऱ्यांचा नकाशा', hi: 'इंतज़ार कर रहे लोगों का नक्शा' },
  about: {
    en: 'People outside coverage who asked to be told when you arrive.',
    mr: 'सेवा क्षेत्राबाहेरचे लोक, ज्यांनी सेवा सुरू झाल्यावर कळवायला सांगितले.',
    hi: 'सेवा क्षेत्र से बाहर के लोग, जिन्होंने सेवा शुरू होने पर बताने को कहा है।',
  },
  none: { en: 'Nobody is waiting', mr: 'कोणीही वाट पाहत नाही', hi: 'कोई इंतज़ार में नहीं है' },
  noneHint: {
    en: 'When someone outside coverage taps “Tell me when you arrive”, the place shows here.',
    mr: 'सेवा क्षेत्राबाहेरील कोणी “येथे सेवा सुरू झाल्यावर कळवा” दाबल्यास ते ठिकाण येथे दिसेल.',
    hi: 'सेवा क्षेत्र से बाहर कोई “यहाँ सेवा शुरू होने पर बताएँ” दबाएगा तो वह जगह यहाँ दिखेगी।',
  },
});

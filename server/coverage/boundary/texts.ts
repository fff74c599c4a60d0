import { phrases } from '@shared/phrase';

/** Why a boundary is refused. Each names the cause and the way out. */
export const refusals = phrases({
  unreadable: {
    en: 'This is not a GeoJSON or KML file. Export the boundary in one of those formats, as UTF-8.',
    mr: 'ही GeoJSON किंवा KML फाइल नाही. हद्द यांपैकी एका स्वरूपात, UTF-8 मध्ये एक्सपोर्ट करा.',
    hi: 'यह GeoJSON या KML फ़ाइल नहीं है। सीमा को इनमें से किसी फ़ॉर्मैट में, UTF-8 में एक्सपोर्ट करें।',
  },
  zipped: {
    en: 'This is a KMZ or ZIP archive. Unzip it and choose the KML or GeoJSON file inside.',
    mr: 'ही KMZ किंवा ZIP फाइल आहे. ती अनझिप करून आतली KML किंवा GeoJSON फाइल निवडा.',
    hi: 'यह KMZ या ZIP फ़ाइल है। इसे अनज़िप करके अंदर की KML या GeoJSON फ़ाइल चुनें।',
  },
  damaged: {
    en: 'This {format} file is damaged or cut short. Download or export it again.',
    mr: 'ही {format} फाइल खराब किंवा अर्धवट आहे. ती पुन्हा डाउनलोड किंवा एक्सपोर्ट करा.',
    hi: 'यह {format} फ़ाइल खराब या अधूरी है। इसे फिर से डाउनलोड या एक्सपोर्ट करें।',
  },
  badCoordinates: {
    en: 'A polygon’s coordinates are malformed. Each ring must be a list of [longitude, latitude] numbers.',
    mr: 'एका बहुभुजाचे निर्देशांक चुकीचे आहेत. प्रत्येक कडे [रेखांश, अक्षांश] संख्यांची यादी हवी.',
    hi: 'एक बहुभुज के निर्देशांक गलत हैं। हर घेरा [देशांतर, अक्षांश] संख्याओं की सूची होना चाहिए।',
  },
  noArea: {
    en: 'There is no area in this. A region needs a GeoJSON or KML polygon with three or more corners, not only points or lines.',
    mr: 'यात कोणतेही क्षेत्र नाही. फक्त बिंदू किंवा रेषा चालत नाहीत; तीन किंवा अधिक कोपऱ्यांचा GeoJSON किंवा KML बहुभुज हवा.',
    hi: 'इसमें कोई क्षेत्र नहीं है। सिर्फ़ बिंदु या रेखाएँ नहीं चलेंगी; तीन या ज़्यादा कोनों वाला GeoJSON या KML बहुभुज चाहिए।',
  },
  projected: {
    en: 'The coordinates are projected (metres), not degrees. Export the file again in WGS 84 (EPSG:4326).',
    mr: 'निर्देशांक अंशांत नसून प्रोजेक्टेड (मीटरमध्ये) आहेत. फाइल WGS 84 (EPSG:4326) मध्ये पुन्हा एक्सपोर्ट करा.',
    hi: 'निर्देशांक डिग्री में नहीं, प्रोजेक्टेड (मीटर में) हैं। फ़ाइल को WGS 84 (EPSG:4326) में फिर से एक्सपोर्ट करें।',
  },
  swapped: {
    en: 'Latitude and longitude are swapped. Each point must give longitude first, as in [73.85, 18.52].',
    mr: 'अक्षांश आणि रेखांश उलटे आहेत. प्रत्येक बिंदूत आधी रेखांश हवा, उदा. [73.85, 18.52].',
    hi: 'अक्षांश और देशांतर उलटे हैं। हर बिंदु में पहले देशांतर होना चाहिए, जैसे [73.85, 18.52]।',
  },
  outsideIndia: {
    en: 'The area lies outside India, at latitude {lat}, longitude {lng}. Check that it is the right boundary.',
    mr: 'हे क्षेत्र भारताबाहेर, अक्षांश {lat}, रेखांश {lng} येथे आहे. हीच योग्य हद्द आहे का ते तपासा.',
    hi: 'यह क्षेत्र भारत के बाहर, अक्षांश {lat}, देशांतर {lng} पर है। जाँचें कि यह सही सीमा है।',
  },
  bowTie: {
    en: 'The outline crosses itself, like a bow-tie. Put its corners in order around the area.',
    mr: 'हद्दीची रेषा स्वतःलाच छेदते. कोपरे क्षेत्राभोवती क्रमाने ठेवा.',
    hi: 'सीमा की रेखा खुद को ही काटती है। कोनों को क्षेत्र के चारों ओर क्रम से रखें।',
  },
  tooIntricate: {
    en: 'This file has too many separate or overlapping shapes. Export only the city’s outline or its wards.',
    mr: 'या फाइलमध्ये खूपच सुटे किंवा एकमेकांवर आलेले आकार आहेत. फक्त शहराची हद्द किंवा प्रभाग एक्सपोर्ट करा.',
    hi: 'इस फ़ाइल में बहुत ज़्यादा अलग या एक-दूसरे पर चढ़े आकार हैं। सिर्फ़ शहर की सीमा या वार्ड एक्सपोर्ट करें।',
  },
});

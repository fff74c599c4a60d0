import { phrases } from '@shared/phrase';

export const teamTexts = phrases({
  alreadyStaff: {
    en: 'This number is on the staff already.',
    mr: 'हा क्रमांक आधीच कर्मचाऱ्यांमध्ये आहे.',
    hi: 'यह नंबर पहले से स्टाफ़ में है।',
  },
  openRequest: {
    en: 'This number has an open request. Add it once that has ended.',
    mr: 'या क्रमांकाची विनंती सुरू आहे. ती संपल्यावर जोडा.',
    hi: 'इस नंबर का अनुरोध चालू है। उसके खत्म होने पर जोड़ें।',
  },
  holdsJobs: {
    en: 'This mechanic still holds a job. Reassign or close it first.',
    mr: 'या मेकॅनिककडे अजून काम आहे. ते आधी दुसऱ्याला द्या किंवा बंद करा.',
    hi: 'इस मैकेनिक के पास अभी काम है। पहले उसे किसी और को दें या बंद करें।',
  },
  lastOperator: {
    en: 'This is the only operator. Add another first.',
    mr: 'हे एकमेव ऑपरेटर आहेत. आधी दुसरा ऑपरेटर जोडा.',
    hi: 'ये अकेले ऑपरेटर हैं। पहले दूसरा ऑपरेटर जोड़ें।',
  },
  notStaff: {
    en: 'This number is not on the staff.',
    mr: 'हा क्रमांक कर्मचाऱ्यांमध्ये नाही.',
    hi: 'यह नंबर स्टाफ़ में नहीं है।',
  },
  noRegion: { en: 'Choose one of the regions.', mr: 'सेवा क्षेत्रांपैकी एक निवडा.', hi: 'सेवा क्षेत्रों में से एक चुनें।' },
});

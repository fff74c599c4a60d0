import { phrases } from '@shared/phrase';

export const chatTexts = phrases({
  title: { en: 'Assistant', mr: 'सहायक', hi: 'सहायक' },
  newConversation: { en: 'New conversation', mr: 'नवे संभाषण', hi: 'नई बातचीत' },
  past: { en: 'Past conversations', mr: 'आधीची संभाषणे', hi: 'पिछली बातचीत' },
  none: { en: 'No conversations yet', mr: 'अजून संभाषण नाही', hi: 'अभी कोई बातचीत नहीं' },
  welcome: {
    en: 'Tell me what your bike or car is doing, or send a trouble code, a photo or a diagnostic report.',
    mr: 'तुमच्या बाइकला किंवा कारला काय होत आहे ते सांगा, किंवा ट्रबल कोड, फोटो किंवा डायग्नोस्टिक रिपोर्ट पाठवा.',
    hi: 'बताइए कि आपकी बाइक या कार में क्या हो रहा है, या ट्रबल कोड, फ़ोटो या डायग्नोस्टिक रिपोर्ट भेजें।',
  },
  guidanceOnly: { en: 'Guidance only', mr: 'फक्त मार्गदर्शन', hi: 'सिर्फ़ सलाह' },
  earlier: { en: 'Show earlier messages', mr: 'आधीचे संदेश दाखवा', hi: 'पहले के संदेश दिखाएँ' },
  message: { en: 'Message', mr: 'संदेश', hi: 'संदेश' },
  placeholder: { en: 'Describe the problem', mr: 'अडचण लिहा', hi: 'समस्या लिखें' },
  send: { en: 'Send', mr: 'पाठवा', hi: 'भेजें' },
  camera: { en: 'Take a photo', mr: 'फोटो काढा', hi: 'फ़ोटो खींचें' },
  gallery: { en: 'Choose a photo', mr: 'फोटो निवडा', hi: 'फ़ोटो चुनें' },
  report: { en: 'Attach a report', mr: 'रिपोर्ट जोडा', hi: 'रिपोर्ट जोड़ें' },
  attachHint: {
    en: 'Photo or report, up to 10 MB',
    mr: 'फोटो किंवा रिपोर्ट, 10 MB पर्यंत',
    hi: 'फ़ोटो या रिपोर्ट, 10 MB तक',
  },
  remove: { en: 'Remove attachment', mr: 'जोडलेली फाइल काढा', hi: 'जोड़ी गई फ़ाइल हटाएँ' },
  photo: { en: 'Your photo', mr: 'तुमचा फोटो', hi: 'आपकी फ़ोटो' },
  yourReport: { en: 'Your report', mr: 'तुमचा रिपोर्ट', hi: 'आपकी रिपोर्ट' },
  preparing: { en: 'Getting the file ready…', mr: 'फाइल तयार होत आहे…', hi: 'फ़ाइल तैयार हो रही है…' },
  uploading: {
    en: 'Uploading… {percent}%',
    mr: 'अपलोड होत आहे… {percent}%',
    hi: 'अपलोड हो रहा है… {percent}%',
  },
  reading: { en: 'Reading the file…', mr: 'फाइल वाचत आहे…', hi: 'फ़ाइल पढ़ी जा रही है…' },
  thinking: { en: 'Finding an answer…', mr: 'उत्तर शोधत आहे…', hi: 'जवाब ढूँढा जा रहा है…' },
  callEmergency: { en: 'Call 112', mr: '112 वर कॉल करा', hi: '112 पर कॉल करें' },
});

export const starters = phrases({
  start: { en: 'It will not start', mr: 'गाडी सुरू होत नाही', hi: 'गाड़ी स्टार्ट नहीं हो रही' },
  light: { en: 'The check engine light is on', mr: 'चेक इंजिन लाइट लागला आहे', hi: 'चेक इंजन लाइट जल रही है' },
  leak: { en: 'Something is leaking', mr: 'काहीतरी गळत आहे', hi: 'कुछ टपक रहा है' },
  heat: { en: 'The engine is overheating', mr: 'इंजिन गरम होत आहे', hi: 'इंजन गरम हो रहा है' },
  code: { en: 'What does P0301 mean?', mr: 'P0301 म्हणजे काय?', hi: 'P0301 का मतलब क्या है?' },
});

import { phrases } from '@shared/phrase';

export const texts = phrases({
  empty: {
    en: 'Write a message or attach a file.',
    mr: 'संदेश लिहा किंवा फाइल जोडा.',
    hi: 'संदेश लिखें या फ़ाइल जोड़ें।',
  },
  dailyLimit: {
    en: 'You have used today’s {limit} messages. More are available from midnight. Get Help still works, and in an emergency call 112.',
    mr: 'आजचे {limit} संदेश संपले. मध्यरात्रीपासून पुन्हा पाठवता येतील. “मदत मागवा” सुरूच आहे, आणि आणीबाणीत 112 वर कॉल करा.',
    hi: 'आज के {limit} संदेश पूरे हो गए। आधी रात से फिर भेज सकेंगे। “मदद बुलाएँ” चालू है, और आपात स्थिति में 112 पर कॉल करें।',
  },
  tooManyUploads: {
    en: 'You have uploaded too many files in one day. Type the codes instead.',
    mr: 'तुम्ही एका दिवसात खूप फाइल्स अपलोड केल्या आहेत. त्याऐवजी कोड लिहा.',
    hi: 'आपने एक दिन में बहुत ज़्यादा फ़ाइलें अपलोड की हैं। इसके बजाय कोड लिखें।',
  },
  tooSlow: {
    en: 'That file took too long to read. Send one page or a screenshot, or type the codes.',
    mr: 'ती फाइल वाचायला खूप वेळ लागला. एक पान किंवा स्क्रीनशॉट पाठवा, किंवा कोड लिहा.',
    hi: 'उस फ़ाइल को पढ़ने में बहुत देर लगी। एक पन्ना या स्क्रीनशॉट भेजें, या कोड लिखें।',
  },
  fileGone: {
    en: 'That attachment could not be found. Attach it again.',
    mr: 'ती फाइल सापडली नाही. ती पुन्हा जोडा.',
    hi: 'वह फ़ाइल नहीं मिली। उसे फिर से जोड़ें।',
  },
  photo: { en: 'Photo', mr: 'फोटो', hi: 'फ़ोटो' },
  report: { en: 'Diagnostic report', mr: 'डायग्नोस्टिक रिपोर्ट', hi: 'डायग्नोस्टिक रिपोर्ट' },
});

import { phrases } from '@shared/phrase';

export const deletionTexts = phrases({
  title: { en: 'Delete account', mr: 'खाते हटवा', hi: 'खाता हटाएँ' },
  removedTitle: { en: 'What is deleted', mr: 'काय हटवले जाते', hi: 'क्या हटाया जाता है' },
  removed: {
    en: 'Your profile, vehicles, chats, photos, reports, call requests and notifications, your plan and your wallet balance. You are signed out on every device.',
    mr: 'तुमचे प्रोफाइल, वाहने, संभाषणे, फोटो, रिपोर्ट, कॉल विनंत्या, सूचना, तुमचा प्लॅन आणि वॉलेटमधील शिल्लक. सर्व उपकरणांवरून तुम्ही साइन आउट व्हाल.',
    hi: 'आपकी प्रोफ़ाइल, गाड़ियाँ, बातचीत, फ़ोटो, रिपोर्ट, कॉल अनुरोध, सूचनाएँ, आपका प्लान और वॉलेट का बैलेंस। आप हर डिवाइस से साइन आउट हो जाएँगे।',
  },
  keptTitle: { en: 'What is kept', mr: 'काय ठेवले जाते', hi: 'क्या रखा जाता है' },
  kept: {
    en: 'Past requests, without your name, number, plate, address, description or exact location. If you earned a friend a reward, we keep a scrambled form of your number so that it cannot earn one twice.',
    mr: 'जुन्या विनंत्या, पण तुमचे नाव, नंबर, नंबर प्लेट, पत्ता, वर्णन आणि नेमके ठिकाण काढून. तुमच्यामुळे मित्राला बक्षीस मिळाले असेल, तर ते पुन्हा मिळू नये म्हणून आम्ही तुमच्या नंबरचे सांकेतिक रूप ठेवतो.',
    hi: 'पुराने अनुरोध, पर आपका नाम, नंबर, नंबर प्लेट, पता, विवरण और सटीक जगह हटाकर। आपकी वजह से किसी दोस्त को इनाम मिला हो, तो वह दोबारा न मिले इसलिए हम आपके नंबर का कूट रूप रखते हैं।',
  },
  billingTitle: { en: 'Store billing goes on', mr: 'स्टोअरचे बिलिंग सुरू राहते', hi: 'स्टोर की बिलिंग जारी रहेगी' },
  billing: {
    en: 'Deleting your account does not cancel a subscription. Cancel it in Google Play or the App Store first.',
    mr: 'खाते हटवल्याने सदस्यत्व रद्द होत नाही. आधी Google Play किंवा App Store मध्ये ते रद्द करा.',
    hi: 'खाता हटाने से सदस्यता रद्द नहीं होती। पहले उसे Google Play या App Store में रद्द करें।',
  },
  start: { en: 'Delete my account', mr: 'माझे खाते हटवा', hi: 'मेरा खाता हटाएँ' },
  question: { en: 'Delete your account?', mr: 'तुमचे खाते हटवायचे?', hi: 'अपना खाता हटाएँ?' },
  final: { en: 'This cannot be undone.', mr: 'हे परत फिरवता येणार नाही.', hi: 'इसे वापस नहीं किया जा सकता।' },
  confirm: { en: 'Delete for good', mr: 'कायमचे हटवा', hi: 'हमेशा के लिए हटाएँ' },
  done: { en: 'Your account has been deleted', mr: 'तुमचे खाते हटवले आहे', hi: 'आपका खाता हटा दिया गया है' },
});

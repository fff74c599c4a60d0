import { phrases } from '@shared/phrase';

export const emergencyTexts = phrases({
  fire: {
    en: 'If there is fire or smoke from the vehicle: stop, switch off and get everyone at least 30 metres away, off the road. Call 112 now. Do not open the bonnet or go back for belongings.',
    mr: 'वाहनाला आग लागली असेल किंवा धूर येत असेल तर: थांबा, इंजिन बंद करा आणि सर्वांना रस्त्यापासून दूर, किमान 30 मीटरवर न्या. लगेच 112 वर कॉल करा. बॉनेट उघडू नका आणि सामानासाठी परत जाऊ नका.',
    hi: 'गाड़ी में आग लगी हो या धुआँ निकल रहा हो तो: रुकें, इंजन बंद करें और सबको सड़क से हटाकर कम से कम 30 मीटर दूर ले जाएँ। तुरंत 112 पर कॉल करें। बोनट न खोलें और सामान लेने वापस न जाएँ।',
  },
  injury: {
    en: 'If anyone is hurt, call 112 now. Do not move them or take off their helmet unless they are in danger where they lie or are not breathing. Press a clean cloth firmly on any bleeding, and warn the traffic.',
    mr: 'कोणी जखमी असेल तर लगेच 112 वर कॉल करा. जागेवर धोका नसेल आणि श्वास चालू असेल तर त्यांना हलवू नका किंवा हेल्मेट काढू नका. रक्तस्राव होत असेल तिथे स्वच्छ कापड घट्ट दाबा आणि वाहनांना सावध करा.',
    hi: 'कोई घायल हो तो तुरंत 112 पर कॉल करें। उस जगह खतरा न हो और साँस चल रही हो तो उन्हें न हिलाएँ और हेलमेट न उतारें। खून बह रहा हो तो साफ़ कपड़े से कसकर दबाएँ और ट्रैफ़िक को सावधान करें।',
  },
  fuel: {
    en: 'A smell or leak of fuel or gas is a fire risk. Switch off, do not restart, and move everyone well away. No smoking or flames nearby. Call 112 if fuel is pooling, gas is hissing or there is any smoke.',
    mr: 'इंधनाचा किंवा गॅसचा वास किंवा गळती म्हणजे आगीचा धोका. इंजिन बंद करा, पुन्हा सुरू करू नका आणि सर्वांना दूर न्या. जवळ धूम्रपान करू नका, काडी पेटवू नका. इंधन साचत असेल, गॅसचा आवाज येत असेल किंवा धूर दिसला तर 112 वर कॉल करा.',
    hi: 'ईंधन या गैस की गंध या रिसाव से आग लग सकती है। इंजन बंद करें, दोबारा चालू न करें और सबको दूर ले जाएँ। पास में धूम्रपान न करें, माचिस न जलाएँ। ईंधन जमा हो रहा हो, गैस की आवाज़ आ रही हो या धुआँ दिखे तो 112 पर कॉल करें।',
  },
  brakes: {
    en: 'Do not drive with failing brakes. If you are moving, ease off the accelerator, change down one gear at a time and use the handbrake or the other brake gently. Stop off the road with hazard lights on. Call 112 if you cannot stop or anyone is in danger.',
    mr: 'ब्रेक नीट लागत नसतील तर वाहन चालवू नका. वाहन चालू असेल तर ॲक्सिलरेटर सोडा, एकेक गिअर कमी करा आणि हँडब्रेक किंवा दुसरा ब्रेक हळूहळू लावा. हॅझर्ड लाइट लावून रस्त्याच्या कडेला थांबा. थांबता येत नसेल किंवा कोणाला धोका असेल तर 112 वर कॉल करा.',
    hi: 'ब्रेक ठीक से न लग रहे हों तो गाड़ी न चलाएँ। गाड़ी चल रही हो तो एक्सीलरेटर छोड़ें, एक-एक गियर कम करें और हैंडब्रेक या दूसरा ब्रेक धीरे-धीरे लगाएँ। हैज़र्ड लाइट जलाकर सड़क के किनारे रुकें। गाड़ी न रुके या किसी को खतरा हो तो 112 पर कॉल करें।',
  },
  danger: {
    en: 'If anyone is in danger, call 112 now: it reaches police, ambulance and fire services. Say where you are first. If you can, get everyone away from traffic, water and railway lines.',
    mr: 'कोणाला धोका असेल तर लगेच 112 वर कॉल करा: त्यावर पोलीस, रुग्णवाहिका आणि अग्निशमन दल मिळते. आधी तुम्ही कुठे आहात ते सांगा. शक्य असल्यास सर्वांना रहदारी, पाणी आणि रेल्वे रुळांपासून दूर न्या.',
    hi: 'किसी को खतरा हो तो तुरंत 112 पर कॉल करें: इससे पुलिस, एम्बुलेंस और दमकल मिलती है। पहले बताएँ कि आप कहाँ हैं। हो सके तो सबको ट्रैफ़िक, पानी और रेल की पटरी से दूर ले जाएँ।',
  },
});

import { phrases } from '@shared/phrase';

export const texts = phrases({
  requestEnded: {
    en: 'This request has ended, so there is nothing to follow.',
    mr: 'ही विनंती संपली आहे, त्यामुळे शेअर करण्यासारखे काही नाही.',
    hi: 'यह अनुरोध ख़त्म हो चुका है, इसलिए शेयर करने को कुछ नहीं है।',
  },
  title: { en: 'Roadside help', mr: 'रस्त्यावरील मदत', hi: 'रोडसाइड मदद' },
  helpFor: { en: 'Roadside help for {name}', mr: '{name} यांच्यासाठी मदत', hi: '{name} के लिए मदद' },
  map: {
    en: 'Map of the breakdown and the mechanic',
    mr: 'बिघाडाचे ठिकाण आणि मेकॅनिक यांचा नकाशा',
    hi: 'ख़राबी की जगह और मैकेनिक का नक्शा',
  },
  place: { en: 'Breakdown', mr: 'बिघाडाचे ठिकाण', hi: 'ख़राबी की जगह' },
  mechanic: { en: 'Mechanic', mr: 'मेकॅनिक', hi: 'मैकेनिक' },
  verified: { en: '{name} (verified)', mr: '{name} (पडताळलेले)', hi: '{name} (सत्यापित)' },
  vehicle: { en: 'Vehicle', mr: 'वाहन', hi: 'वाहन' },
  asOf: {
    en: 'As of {time}, India time. This page updates itself.',
    mr: 'भारतीय वेळ {time} पर्यंतची माहिती. हे पान आपोआप अपडेट होते.',
    hi: 'भारतीय समय {time} तक की जानकारी। यह पेज अपने आप अपडेट होता है।',
  },
  ended: { en: 'This link has ended', mr: 'ही लिंक बंद झाली आहे', hi: 'यह लिंक बंद हो गया है' },
  endedWhy: {
    en: 'The job is over, or sharing was stopped. Ask the person who sent it how they are. In an emergency, call 112.',
    mr: 'काम संपले आहे किंवा शेअर करणे थांबवले आहे. लिंक पाठवणाऱ्यांची विचारपूस करा. आपत्कालात 112 वर कॉल करा.',
    hi: 'काम ख़त्म हो गया है या शेयर करना बंद किया गया है। लिंक भेजने वाले से हाल पूछें। आपात स्थिति में 112 पर कॉल करें।',
  },
});

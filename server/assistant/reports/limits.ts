import { fill, phrases, type Phrase } from '@shared/phrase';

/** Admits the full frame of a 50-megapixel phone camera. */
export const MAX_PIXELS = 52_000_000;
export const MAX_PAGES = 50;
export const MAX_SCANS = 5;

const texts = phrases({
  notPhoto: {
    en: 'That is not a photo that I can open. Send a JPEG, PNG or WebP.',
    mr: 'हा फोटो मला उघडता येत नाही. JPEG, PNG किंवा WebP पाठवा.',
    hi: 'यह फ़ोटो मैं नहीं खोल सकता। JPEG, PNG या WebP भेजें।',
  },
  notReport: {
    en: 'That is not a report that I can open. Send a PDF, JPEG, PNG or WebP, or paste its text as a message.',
    mr: 'हा रिपोर्ट मला उघडता येत नाही. PDF, JPEG, PNG किंवा WebP पाठवा, किंवा त्यातला मजकूर संदेशात पेस्ट करा.',
    hi: 'यह रिपोर्ट मैं नहीं खोल सकता। PDF, JPEG, PNG या WebP भेजें, या उसका टेक्स्ट संदेश में पेस्ट करें।',
  },
  damaged: {
    en: 'That file is damaged or incomplete. Save it again, or send a screenshot.',
    mr: 'ती फाइल खराब किंवा अपूर्ण आहे. ती पुन्हा सेव्ह करा किंवा स्क्रीनशॉट पाठवा.',
    hi: 'वह फ़ाइल खराब या अधूरी है। उसे दोबारा सेव करें या स्क्रीनशॉट भेजें।',
  },
  locked: {
    en: 'That PDF is locked with a password. Send an unlocked copy, or a screenshot.',
    mr: 'त्या PDF ला पासवर्ड आहे. पासवर्ड नसलेली प्रत किंवा स्क्रीनशॉट पाठवा.',
    hi: 'उस PDF पर पासवर्ड लगा है। बिना पासवर्ड की कॉपी या स्क्रीनशॉट भेजें।',
  },
  tooManyPixels: {
    en: 'That picture is over {max} megapixels. Send a smaller one.',
    mr: 'ते चित्र {max} मेगापिक्सेलपेक्षा मोठे आहे. लहान चित्र पाठवा.',
    hi: 'वह तस्वीर {max} मेगापिक्सेल से बड़ी है। छोटी तस्वीर भेजें।',
  },
  tooManyPages: {
    en: 'I can read up to {pages} pages, or {scans} scanned ones. Send only the pages with the codes.',
    mr: 'मी जास्तीत जास्त {pages} पाने किंवा स्कॅन केलेली {scans} पाने वाचू शकतो. फक्त कोड असलेली पाने पाठवा.',
    hi: 'मैं अधिकतम {pages} पन्ने या स्कैन किए हुए {scans} पन्ने पढ़ सकता हूँ। सिर्फ़ कोड वाले पन्ने भेजें।',
  },
});

export const refusals = {
  ...texts,
  tooManyPixels: fill(texts.tooManyPixels, { max: MAX_PIXELS / 1e6 }),
  tooManyPages: fill(texts.tooManyPages, { pages: MAX_PAGES, scans: MAX_SCANS }),
};

/** A file that its sender must change. */
export class UnreadableFile extends Error {
  constructor(readonly problem: Phrase) {
    super(problem.en);
  }
}

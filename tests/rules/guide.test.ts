import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { languages, type Language } from '@shared/phrase';
import { starters } from '../../app/screens/customer/chat-parts/chat.texts';
import { consult, type Question, type Subject } from '../../server/assistant/guide/consult';
import { emergencyTexts } from '../../server/assistant/guide/emergencies.texts';
import { findCodes } from '../../server/assistant/guide/find-codes';
import { colourAnswers, guideTexts, placeAnswers } from '../../server/assistant/guide/texts';
import { knownCodes } from '../../server/assistant/guide/trouble-codes';

const seeded = { seed: 6, numRuns: 300 };
const ask = (text: string, subject: Subject = {}, language: Language = 'en', files: Question['files'] = []) =>
  consult({ text, subject, language, files });
const answer = (...question: Parameters<typeof ask>) => ask(...question).paragraphs.join('\n');

describe('trouble codes', () => {
  test.each([
    ['what is p0301?', ['P0301']],
    ['PO3O1 and pOl7I', ['P0301', 'P0171']],
    ['P 0420, P-0420; (u0100)', ['P0420', 'U0100']],
    ['P०३०१ म्हणजे काय', ['P0301']],
    ['Ｐ０３０１', ['P0301']],
    ['P0\u200b301', ['P0301']],
    ['P030100 P0171-16', ['P0301', 'P0171']],
    ['P0301/P0302', ['P0301', 'P0302']],
    ['P018200 P242F00 U041600', ['P0182', 'P242F', 'U0416']],
    ['पी ०४२०, P0 171 and p0300p0301', ['P0420', 'P0171', 'P0300', 'P0301']],
    ['Fault No: P1644, battery flat P0562', ['P1644', 'P0562']],
    ['Plot C1234, Flat B1203. Invoice No: P2027/114, Job card C0231', []],
    ['RO No: C1045, Customer ID: C1029. Body (B0000-B3FFF): no DTC found', []],
    ['RJ 14 P 0301, UP-32-P-0420', []],
    ['my bike MH 12 P 0301 and car MH12C0035', []],
    ['Flat B-1203, the pigeon cooed, part P1234567', []],
  ])('%s holds %j', (text, codes) => expect(findCodes(text)).toEqual(codes));

  test('every known code is found and explained, however it is typed', () => {
    expect(knownCodes.size).toBeGreaterThanOrEqual(150);
    for (const [code, { meaning }] of knownCodes) {
      const text = answer(`scanner says ${code.toLowerCase().replaceAll('0', 'o')}`);
      expect(text).toContain(`${code}: ${meaning}.\nLikely causes: `);
      expect(text).toContain('Safe to drive on?');
    }
  });

  test.each([
    ['P0399', /ignition system.*not in my guide/],
    ['P1456', /engine or gearbox.*Each maker/],
    ['B1342', /the body.*Each maker/],
    ['U0422', /network.*not in my guide/],
  ])('%s is decoded and no more', (code, expected) => {
    expect(answer(code)).toMatch(expected);
    expect(answer(code)).not.toMatch(/Likely causes|Usually yes/);
  });

  test('the gravest of many codes comes first, and none is dropped', () => {
    const codes = ['P0420', 'P0440', 'P0130', 'P0135', 'P0128', 'P0505', 'P0524'];
    const text = answer(codes.join(' '));
    expect(text).toMatch(/^P0524/);
    expect(findCodes(text).sort()).toEqual(codes.toSorted());
  });

  test.each(['P0455 and oil light is on', 'AC not cooling and temperature needle is in red', 'P0420 P0524'])(
    '"%s" gets one verdict, the gravest, first',
    (text) => {
      expect(answer(text).match(/Safe to drive on\? \w+/g)).toEqual(['Safe to drive on? No']);
      expect(ask(text).paragraphs[0]).toContain('Safe to drive on?');
    },
  );

  test('a mild code beside an unknown one is not called safe', () =>
    expect(answer('P0420 P1456')).not.toContain('Usually yes'));

  test('a follow-up is about the last code', () => {
    expect(answer('is it safe to drive?', ask('P0217').subject)).toMatch(/P0217.*Safe to drive on\? No/s);
  });

  test.each([
    'can I ride home?',
    'why?',
    'kya main chala sakta hu?',
    'गाडी चालवू का?',
    'क्या मैं गाड़ी चला सकता हूँ?',
  ])('"%s" follows up, also after small talk', (text) =>
    expect(answer(text, ask('ok thanks', ask('P0420').subject).subject)).toContain('P0420'),
  );

  test('words that are not understood never get, or keep, a mild code’s verdict', () => {
    const { subject } = ask('P0420');
    expect(answer('the axle gave way, can I drive?', subject)).toBe(guideTexts.describe.en);
    expect(answer('can I drive?', ask('the axle gave way', subject).subject)).toBe(guideTexts.describe.en);
  });
});

const emergencies = {
  fire: [
    'My car is on FIRE!',
    'smoke coming from the bonnet',
    'smoke from my engine',
    'गाडीतून धूर येत आहे',
    'sparks from the battery',
    'aag nahi bujh rahi',
    'thick black smoke from engine near silencer',
    'car burning',
    'gadi petli',
    'EV battery blast',
    'बॅटरीचा स्फोट झाला',
    'gaadi me aag lag gayi',
    'गाडीला आग लागली',
    'इंजन से धुआँ निकल रहा है',
  ],
  fuel: [
    'strong smell of petrol',
    'fuel is leaking',
    'petrol is coming out of the carburettor',
    'petrol ki badbu aa rahi hai',
    'पेट्रोलचा वास येतोय',
    'डीज़ल टपक रहा है',
    'CNG leak',
    'patrol leak ho raha hai',
    'petrol galtay',
  ],
  brakes: [
    'brakes failed',
    'brake is not at all working',
    'can’t stop the car',
    'my breaks aren’t working',
    'brake pedal goes to the floor',
    'brake nahi lag raha',
    'ब्रेक लागत नाही',
    'ब्रेक फ़ेल हो गया',
    'brake fluid leak',
    'brake light on and pedal goes to floor',
    'brake cable snapped',
    'ब्रेक टूट गया',
  ],
  injury: [
    'my friend is bleeding',
    'had an accident',
    'I fell and my leg is broken',
    'dost ko chot lagi hai',
    'अपघात झाला आहे',
    'वह घायल है',
    'axident hua hai',
    'ॲक्सिडेंट झाला',
    'bike se gir gayi',
    'मी गाडीवरून पडले',
    'car overturned',
  ],
  danger: [
    'SOS',
    'वाचवा',
    'heart attack',
    'baby locked inside car',
    'stuck on railway crossing',
    'गाडी पाण्यात अडकली आहे',
  ],
};

describe('emergencies', () => {
  const cases = Object.entries(emergencies).flatMap(([kind, texts]) =>
    texts.map((text) => [text, emergencyTexts[kind as keyof typeof emergencies]] as const),
  );

  test.each(cases)('%s gets fixed advice that names 112', (text, advice) => {
    for (const language of languages) expect(ask(text, {}, language).urgent).toEqual([advice[language]]);
    for (const language of languages) expect(advice[language]).toContain('112');
  });

  test.each([
    'cylinder misfire',
    'it won’t stop leaking',
    'it won’t fire up',
    'brake light not working',
    'आगे से आवाज़',
    'breakdown, not working',
    'no fire, nobody is hurt',
    'black smoke from the exhaust',
    'head light broken',
    'spark plug not sparking',
    'hand brake not releasing',
    'clutch pedal is soft',
    'chot nahi lagi',
    'I accidentally left the headlights on',
    'pickup gir gaya hai',
  ])('%s is not one', (text) => expect(ask(text).urgent).toEqual([]));

  test('no words around an emergency hide it', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...cases),
        fc.lorem(),
        fc.string({ unit: 'grapheme' }),
        ([text, advice], before, after) => {
          expect(ask(`${before}. ${text}. Help ${after}`).urgent).toContain(advice.en);
        },
      ),
      seeded,
    );
  });

  test('a mild code beside an emergency is never called safe to drive with', () => {
    expect(answer('P0455 and a smell of petrol')).toMatch(/P0455/);
    expect(answer('P0455 and a smell of petrol')).not.toMatch(/Safe to drive on\? (Usually|Only)/);
  });
});

describe('symptoms', () => {
  test.each([
    [
      'Will not start',
      ['bike won’t start', 'gaadi start nahi ho rahi', 'गाडी चालू होत नाही', 'गाड़ी स्टार्ट नहीं हो रही'],
    ],
    ['Flat tyre', ['rear tyre is flat', 'puncher ho gaya', 'टायर पंक्चर झाला', 'टायर में हवा नहीं']],
    ['Flat battery', ['battery is dead', 'battery down hai', 'बॅटरी उतरली']],
    ['Overheating', ['car overheating', 'engine garam ho raha hai', 'इंजिन गरम झाले']],
    ['Stalling', ['it keeps stalling', 'gadi band pad gayi', 'गाडी बंद पडते']],
    ['Wrong fuel', ['I put petrol in my diesel car']],
  ])('%s', (name, texts) => {
    for (const text of texts) expect(answer(text), text).toContain(name);
  });

  test('Marathi’s "hot" is not heat', () =>
    expect(answer('gadi chalu hot nahi')).not.toContain('Overheating'));

  test('every suggestion that the app offers is understood', () => {
    for (const language of languages) {
      for (const starter of Object.values(starters)) {
        expect(answer(starter[language], {}, language)).not.toContain(guideTexts.describe[language]);
      }
    }
  });

  test('any text gets an answer', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
        const { urgent, paragraphs } = ask(text);
        expect([...urgent, ...paragraphs].join('')).not.toBe('');
      }),
      seeded,
    );
  });
});

describe('leaks', () => {
  const first = ask('what is this leak?', {}, 'en', [{ type: 'photo', codes: [] }]);

  test('a photo is not pretended to be seen: the guide asks for colour and place', () => {
    expect(first.paragraphs).toEqual([guideTexts.cannotSee.en, guideTexts.askColourAndPlace.en]);
    expect(first.facts).toEqual([]);
  });

  test('the answers are used, one at a time or together', () => {
    expect(answer('green, under the engine', first.subject)).toMatch(/coolant/);
    const second = ask('black', first.subject);
    expect(second.paragraphs.join('\n')).toMatch(/engine or gear oil.*Where is it dripping/s);
    expect(answer('near the front wheel', second.subject)).toMatch(/brake fluid.*drive on\? No/s);
  });

  test('a colour means nothing without a leak', () => {
    expect(answer('green')).toBe(guideTexts.describe.en);
  });

  test.each(languages)('every suggested answer is understood in %s', (language) => {
    for (const [colour, words] of Object.entries(colourAnswers)) {
      expect(ask(words[language], first.subject).subject.leak).toEqual({ colour });
    }
    for (const [place, words] of Object.entries(placeAnswers)) {
      expect(ask(words[language], first.subject).subject.leak).toEqual({ place });
    }
  });
});

import type { Verdict } from './codes/family';
import { anyOf, cue } from './cues';

const colourSigns = {
  coolant: cue(
    anyOf('green*, pink*, blue, orange, coolant, hara, hirva, हरा, हरे, हिरव*, गुलाबी, नीला, निळ*, कूलंट, कूलेंट'),
  ),
  red: cue(anyOf('red, reddish, lal, laal, लाल*')),
  amber: cue(anyOf('yellow*, amber, golden, light brown, peela, pila, पीला, पीले, पिवळ*')),
  dark: cue(anyOf('black*, brown*, dark, oil, kala, kaala, काला, काले, भूरा, काळ*, तपकिरी, ऑइल, ऑईल, ऑयल, तेल')),
  clear: cue(
    anyOf('clear, colourless, colorless, transparent, water*, pani, paani, पानी, पाणी, पाण्या*, साफ'),
  ),
};

const placeSigns = {
  wheel: cue(anyOf('wheel*, tyre*, tire, disc, caliper, fork*, pahiy*, पहिय*, पहिए, चाक*, टायर*')),
  front: cue(anyOf('front, engine*, bonnet, radiator, aage, आगे, इंजन, इंजिन*, पुढ*')),
  rear: cue(anyOf('rear, back, tank, exhaust, silencer, peeche, piche, पीछे, टंकी, माग*, टाकी*')),
  middle: cue(anyOf('middle, centre, center, gearbox, cabin, passenger, beech, बीच, मध्यभागी')),
};

/** What the user has told of a leak so far. */
export interface LeakClues {
  colour?: keyof typeof colourSigns;
  place?: keyof typeof placeSigns;
}

const firstSign = <Name extends string>(signs: Record<Name, RegExp>, words: string): Name | undefined =>
  (Object.keys(signs) as Name[]).find((name) => signs[name].test(words));

export const leakCluesIn = (words: string): LeakClues => ({
  colour: firstSign(colourSigns, words),
  place: firstSign(placeSigns, words),
});

interface Finding {
  advice: string;
  verdict?: Verdict;
}

const atWheel: Finding = {
  advice:
    'Fluid at a wheel may be brake fluid, or oil from a fork or shock absorber that can reach the brake. Press the brake while standing still: if it feels soft or sinks, the brakes can fail.',
  verdict: 'stop',
};

const byColour: Record<keyof typeof colourSigns, Finding> = {
  coolant: {
    advice:
      'Green, pink, blue or orange fluid is most likely coolant, from a hose, the radiator or the water pump. Check its level only when the engine is cold. Losing it overheats the engine. (Thin, soapy blue fluid is only screen wash.)',
    verdict: 'stop',
  },
  red: {
    advice:
      'Red, oily fluid is most likely automatic gearbox or power steering fluid; red and watery is coolant. Losing any of them does costly damage.',
    verdict: 'stop',
  },
  amber: {
    advice:
      'Yellow or light brown fluid may be brake fluid, fuel or fresh engine oil. If it smells of fuel, keep flames away and do not start the engine. Check the brake fluid and oil levels.',
    verdict: 'stop',
  },
  dark: {
    advice:
      'Black or brown fluid is most likely engine or gear oil, from the drain plug, the filter or a seal. Check the oil level. Stop if it is low, if there is a puddle and not just a few drops, or if the oil light is on.',
    verdict: 'gently',
  },
  clear: {
    advice:
      'Clear fluid with no smell is most likely water from the AC or the exhaust, which is normal. If it smells of petrol or feels slippery, it is fuel or brake fluid: then do not drive.',
  },
};

const nearTank: Finding = {
  advice:
    'Thin fluid near the tank may be fuel. If it smells of petrol or diesel, do not start the engine and keep flames away. Odourless water from the exhaust pipe is normal.',
};

/** The likeliest fluid, once the clues allow a guess. */
export function judgeLeak({ colour, place }: LeakClues): Finding | undefined {
  if (place === 'wheel' && colour !== 'coolant') return atWheel;
  if (place === 'rear' && colour === 'clear') return nearTank;
  return colour && byColour[colour];
}

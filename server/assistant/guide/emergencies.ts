import type { Phrase } from '@shared/phrase';
import { anyOf, brake, cue, engine, fuel, leak, near, not, smell, smoke } from './cues';
import { emergencyTexts } from './emergencies.texts';

const failing = anyOf(`fail*, fel, gone, lost, dead, spongy, soft, floor, stopped working, फेल, निकामी`);
const working = anyOf('work*, stop*, hold*, respond*, lag*, kaam, kam, लग*, लाग*, काम, चाल*');
const bonnet = anyOf('bonnet*, hood, dashboard, battery, wir*, seat, बोनट, बॉनेट*, बोनेट*, बैटरी, बॅटरी*');

const emergencies: readonly (readonly [RegExp, Phrase])[] = [
  [
    cue(
      anyOf(
        `fire, flame*, ablaze, aag, aagh, आग, आगी*, पेटल*, पेट घेत*, लपटें, ज्वाला*, ज्वाळा*, jal rah*, जल रह*, जळत*`,
      ),
      near(anyOf('car, bike, scoot*, vehicle, engine, battery'), anyOf('is burning(?! oil)')),
      near(smoke, bonnet),
      `${smoke}(?: \\S+){0,2} from(?: \\S+)? ${engine}`,
      `${engine}(?: is| se| से| madhun| मधून)? ${smoke}`,
    ),
    emergencyTexts.fire,
  ],
  [
    cue(
      anyOf(`injur*, hurt, bleeding, blood, unconscious, fractur*, accident, crash*, collision, not breathing,
        chot, ghayal, khoon, behosh, jakhmi, zakhmi, apghat, चोट*, घायल, खून, बेहोश, दुर्घटना, हादसा, जख्मी,
        जखम*, दुखापत, रक्त*, बेशुद्ध, अपघात*, एक्सीडेंट, एक्सिडेंट`),
    ),
    emergencyTexts.injury,
  ],
  [cue(near(fuel, smell), near(fuel, leak)), emergencyTexts.fuel],
  [
    cue(
      near(brake, failing),
      near(brake, `(?:${not} ${working}|${working} ${not})`),
      near(brake, leak),
      `no ${brake}`,
      anyOf('brakefail*, breakfail*'),
    ),
    emergencyTexts.brakes,
  ],
];

// Only these exact denials and look-alikes are passed over: a needless warning costs less than a missed one.
const HARMLESS = new RegExp(
  cue(
    `no (?:fire|flames?|injur\\S+|accident|${fuel} (?:${smell}|${leak})|smell of ${fuel})`,
    '(?:no one|noone|nobody|not)(?: is| was| got)? (?:hurt|injured|bleeding)',
    '(?:mis|back|wont|not|doesnt) fire',
    'fire up',
    '(?:चोट|आग|chot|aag) (?:नहीं|nahi)',
    `${brake} ${anyOf('light*, lamp*, bulb*, लाइट, लाईट')}`,
  ),
  'g',
);

/** The fixed advice for each emergency that simplified text speaks of, the gravest first. */
export function emergenciesIn(words: string): Phrase[] {
  const alarming = words.replace(HARMLESS, '_');
  return emergencies.filter(([sign]) => sign.test(alarming)).map(([, advice]) => advice);
}

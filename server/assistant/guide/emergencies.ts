import type { Phrase } from '@shared/phrase';
import { anyOf, brake, cue, fuel, leak, near, not, smell, smoke } from './cues';
import { emergencyTexts } from './emergencies.texts';

const failing = anyOf('fail*, fel, gone, lost, dead, spongy, soft, loose, floor, stopped, फेल, निकामी');
const bonnet = anyOf('bonnet*, hood, dashboard, battery, wir*, seat, बोनट, बॉनेट*, बोनेट*, बैटरी, बॅटरी*');
const exhaust = anyOf('exhaust, silencer, tailpipe, साइलेंसर, सायलेन्सर*, सायलेंसर*');
const escaping = anyOf('coming out, overflow*, spill*, pour*, nikal*, निकल*, बह, सांड*, बाहेर');
const limb = anyOf('leg, arm, hand, head, foot, bone, haddi, pair, हड्डी, पैर, हाथ, सिर, पाय, हात, हाड');

const emergencies: readonly (readonly [RegExp, Phrase])[] = [
  [
    cue(
      anyOf(`fire, flame*, ablaze, sparks, sparking, aag, aagh, jal rah*, jal ga*, आग, आगी*, पेटल*, पेट घेत*, लपटें,
        ज्वाला*, ज्वाळा*, जल रह*, जल ग*, जळत*, जळाल*, चिंगारी, ठिणग*`),
      near(anyOf('car, bike, scoot*, vehicle, engine, battery'), anyOf('is burning(?! oil)')),
      near(smoke, bonnet),
      // Smoke counts as fire unless the message puts it down to the exhaust.
      `^(?!.*${exhaust})(?:\\S+ )*${smoke}`,
    ),
    emergencyTexts.fire,
  ],
  [
    cue(
      anyOf(`injur*, hurt*, bleeding, blood, unconscious, fractur*, accident, crash*, collision, not breathing,
        ambulance, i fell, fell off, fell from, hit by, hit my, hit me, chot, ghayal, khoon, behosh, jakhmi,
        zakhmi, apghat, takkar, gir gaya, चोट*, घायल, खून, बेहोश, दुर्घटना, हादसा, टक्कर, जख्मी, जखम*, दुखापत,
        रक्त*, बेशुद्ध, अपघात*, धडक*, पडलो, एक्सीडेंट, एक्सिडेंट`),
      near(limb, anyOf('broke*, toot*, टूट*, मोड*')),
    ),
    emergencyTexts.injury,
  ],
  [cue(near(fuel, smell), near(fuel, leak), near(fuel, escaping)), emergencyTexts.fuel],
  [
    cue(
      near(brake, failing),
      near(brake, not),
      near(brake, leak),
      anyOf(
        'brakefail*, breakfail*, (?:cant|cannot|wont|not) stop(?:ping)?(?! \\S+ing), ruk nahi*, रुक नहीं, थांबत नाही',
      ),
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

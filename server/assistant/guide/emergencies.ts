import type { Phrase } from '@shared/phrase';
import { anyOf, brake, cue, engine, fuel, leak, near, not, smell, smoke } from './cues';
import { emergencyTexts } from './emergencies.texts';

const vehicle = anyOf(`car, bike, scoot*, vehicle, truck, gadi*, gaadi*, कार, बाइक*, बाईक*, गाडी*, स्कूट*`);
const battery = anyOf('batter*, battry, बैटरी, बॅटरी*');
const bonnet = anyOf('bonnet*, hood, dashboard, wir*, seat, बोनट, बॉनेट*, बोनेट*');
const exhaust = anyOf('exhaust, silencer, tailpipe, साइलेंसर, सायलेन्सर*, सायलेंसर*');
const bursting = anyOf('blast*, burst*, phat*, fat ga*, फट*, फुट*');

const fire = cue(
  anyOf(`fire+, fier, flame*, ablaze, sparks, sparking, explo(?:d|s)*, short circuit, aag, aagh, ag lag*, jal rah*, jal ga*,
    petl*, pet ghet*, dhamaka, sphot, आग, आगी*, पेटल*, पेट घेत*, लपटें, ज्वाला*, ज्वाळा*, जल रह*, जल ग*, जळत*, जळाल*,
    चिंगारी, ठिणग*, स्फोट*, विस्फोट, धमाका`),
  `(?:${vehicle}|${engine}|${battery})(?: is| got| was)? burn(?:ing|t|ed)(?! oil| smell)`,
  near(`(?:${battery}|${fuel}|cylinder|सिलेंडर)`, bursting),
  near(smoke, `(?:${bonnet}|${battery})`),
  `${smoke}(?: \\S+)? from(?: the| my)? ${engine}`,
  // Smoke counts as fire unless the message puts it down to the exhaust.
  `^(?!.*${exhaust})(?:\\S+ )*${smoke}`,
);

// The word has dozens of spellings in each script.
const accident = '(?!accidentally)(?:[ae](?:cc?|x|ks)[ie]d[ae]n|\\S{1,3}क्स[िी]ड)\\S*';
const limb =
  anyOf(`leg, arm, hand(?! brake), head(?! light*| lamp*| gasket), foot(?! ?rest| brake), bone, haddi, pair,
  हड्डी, पैर, हाथ, सिर, पाय, हात, हाड`);

const injury = cue(
  accident,
  anyOf(`injur*, hurt*, bleeding, blood, unconscious, fractur*, crash*, collision, collided, not breathing, ambulance,
    i fell, we fell, skidded, (?:cant|cannot) move my ${limb}, fell off, fell from, fell down, hit by, hit a, hit my, hit me, hit us, r[au]n over, overturn*,
    flipped, chot, ghayal, khoon, khun, rakt, behosh, jakhmi, zakhmi, apgha*, takkar, thok di*, gir ga*, gir gy*,
    padlo, palat ga*, palti, चोट*, घायल, खून, बेहोश, दुर्घटना, हादसा, टक्कर, गिर ग*, पलट*, जख्मी, जखम*, दुखापत, रक्त*,
    बेशुद्ध, अपघात*, धडक*, पडलो`),
  `\\S*(?:वरून|varun) ${anyOf('पडल*, padl*')}`,
  near(limb, anyOf('broke*, toot*, टूट*, मोड*')),
);

const escaping = anyOf(
  'coming out, hiss*, overflow*, spill*, pour*, nikal*, gir rah*, निकल*, गिर रह*, बह, सांड*, बाहेर',
);
const escapingFuel = cue(
  near(fuel, smell),
  near(`(?:${fuel}|${anyOf('tanki, टंकी, टाकी*')})`, leak),
  near(fuel, escaping),
);

const giving = anyOf('spongy, soft, loose, floor, sink*, all the way');
const failing = anyOf(
  `fail*, fel, gone, lost, dead, stopped, broke*, snap*, tut*, toot*, फेल, लागेना, निकामी, टूट*, तुट*`,
);
const failingBrakes = cue(
  near(brake, `(?:${failing}|${giving}|${not}|${leak})`),
  near('(?<!clutch )pedal', giving),
  anyOf(
    'brakefail*, breakfail*, long(?:er)? to stop, (?:cant|cannot|wont|not) stop(?:ping)?(?! \\S+ing), ruk nahi*, रुक नहीं, थांबत नाही',
  ),
);

const child = anyOf('baby, child*, kid*, dog, bach*, bacch*, बच्च*, बाळ*, मूल, मुलग*');
const danger = cue(
  anyOf(`emergency(?! brake| light*), sos, bachao, vachva, police, doctor, hospital, heart attack, chest pain, faint(?:ed|ing),
    (?:cant|cannot) breathe, trapped, drowning, water(?: is)? rising, following me, scared, banging on, middle lane, attack*, robbed, rail* crossing,
    rail* track*, level crossing, बचाओ, वाचवा, पुलिस, पोलीस, पोलिस*, डॉक्टर*, अस्पताल, हॉस्पिटल*, दवाखान*, इमरजेंसी, इमर्जन्सी,
    दिल का दौरा, हृदयविकार*, रेल* फाटक*`),
  near(child, anyOf('lock*, stuck, लॉक, अडक*, फंस*')),
  near(
    anyOf('flood*, water, paa?ni, पानी, पाणी, पाण्यात'),
    anyOf('stuck, coming in*, fas*, अडक*, फंस*, वाढ*, बढ*'),
  ),
  near(anyOf('accelerator, throttle'), anyOf('stuck, jam*')),
);

const emergencies: readonly (readonly [RegExp, Phrase])[] = [
  [fire, emergencyTexts.fire],
  [injury, emergencyTexts.injury],
  [escapingFuel, emergencyTexts.fuel],
  [failingBrakes, emergencyTexts.brakes],
];

// Only these exact denials and look-alikes are passed over: a needless warning costs less than a missed one.
const HARMLESS = new RegExp(
  cue(
    `no (?:fire|flames?|injur\\S+|accident|emergency|${fuel} (?:${smell}|${leak})|smell of ${fuel})`,
    '(?:no one|noone|nobody|not)(?: is| was| got)? (?:hurt|injured|bleeding)',
    anyOf(
      '(?:mis|back|wont|not|doesnt) fire, fire up, not sparking, not an emergency, hit a pothole, tea break',
    ),
    `${anyOf('pick ?up, average, mileage, पिकअप, माइलेज')} ${anyOf('gir, गिर')}`,
    `${brake} not releas\\S+`,
    `${anyOf('चोट, आग, chot, aag')} ${not} ${anyOf('lagi, aayi, ayi, hai, लगी, आई, है')}`,
    `${brake} ${anyOf('light*, lamp*, bulb*, लाइट, लाईट')}`,
  ),
  'g',
);

/** The fixed advice for each emergency that simplified text speaks of, the gravest first. */
export function emergenciesIn(words: string): Phrase[] {
  const alarming = words.replace(HARMLESS, '_');
  const advice = emergencies.filter(([sign]) => sign.test(alarming)).map(([, phrase]) => phrase);
  return advice.length === 0 && danger.test(alarming) ? [emergencyTexts.danger] : advice;
}

import { anyOf, brake, cue, engine, fuel, near, noise, not, smell, smoke } from './cues';
import type { Finding } from './findings';

interface Symptom extends Finding {
  name: string;
  sign: RegExp;
}

const battery = anyOf('batter*, batt?ry, बैटरी, बॅटरी*');
const light = anyOf('light, lamp, warning, symbol, लाइट, लाईट, दिवा, बत्ती');
const oil = anyOf('oil, ऑइल, ऑईल, ऑयल');
const tyre = anyOf('tyre*, tire, tires, wheel*, टायर*, चाक*, पहिय*');

/** Model-written, for bikes and cars alike. */
export const symptoms: readonly Symptom[] = [
  {
    name: 'Will not start',
    sign: cue(
      near(not, anyOf('start*, crank*, chalu, suru, shuru, स्टार्ट, चालू, सुरू, सुरु, शुरू')),
      anyOf('starting problem, starting trouble, self not working, self nahi*'),
    ),
    advice:
      'If it only clicks or the lights are dim, the battery is flat or a terminal is loose. If it turns over but does not catch, suspect fuel or spark. Check the fuel and that it is in neutral or park; on a bike, also the kill switch and side stand. Crank for no more than 5 seconds at a time.',
  },
  {
    name: 'Flat battery',
    sign: cue(
      near(
        battery,
        anyOf(
          'dead, flat, low, down, drain*, weak, discharg*, khatam, utar*, डाउन, डाऊन, खत्म, उतर*, संपल*, डेड',
        ),
      ),
      anyOf('jump start*, jumpstart*, only clicks, just clicks, clicking'),
    ),
    advice:
      'Check that both terminals are tight and clean. A jump start or, on a bike, the kick starter may get you going; follow the handbook for the order of the leads. Never jump-start a swollen or leaking battery. If it goes flat again, have the charging tested.',
  },
  {
    name: 'Charging warning',
    sign: cue(near(battery, light), anyOf('alternator, not charging')),
    advice:
      'The battery is not being charged: usually the belt, the alternator or, on a bike, the rectifier. The engine will stop once the battery is empty. Switch off the AC and music, and stop if the steering turns heavy or the temperature climbs.',
    verdict: 'gently',
  },
  {
    name: 'Flat tyre',
    sign: cue(
      anyOf('hawa nikal*, punct*, puncher, punchar, punchur*, panchar, pankchar, पंक्चर, पंचर, blowout'),
      near(tyre, anyOf('flat, burst, blew, air, nail, hawa, hava, phat*, हवा, फट*, फुट*')),
    ),
    advice:
      'Roll slowly to firm, level ground away from traffic. Leave any nail in place, as it slows the loss of air. Change a wheel only where you are clear of passing vehicles, and never get under a car on a jack. Riding on a flat tyre ruins it and can throw a bike.',
    verdict: 'stop',
  },
  {
    name: 'Overheating',
    sign: cue(
      anyOf('overheat*, over heat*, steam*, boiling, ओवरहीट, ओव्हरहीट, भाप, वाफ'),
      near(anyOf('temperature, temp, needle, kata, काटा, कांटा'), anyOf('red, max*, rising, lal, लाल')),
      near(
        anyOf('engine*, temperature, temp, gaadi, gadi, इंजन, इंजिन*, गाडी'),
        // Romanised Marathi has a "hot" of its own: "chalu hot nahi".
        anyOf('hot(?! nahi*| nhi| nai| aa?he), high, heating, garam, गरम, गर्म, तापल*, तापत*'),
      ),
    ),
    advice:
      'Switch off and wait at least 30 minutes. Never open the radiator cap while it is hot. Once it is cool, look at the coolant level and for leaks. Likely causes: low coolant, a failed fan, a stuck thermostat or, on an air-cooled bike, low oil.',
    verdict: 'stop',
  },
  {
    name: 'Oil warning',
    sign: cue(near(oil, light), near(oil, anyOf('pressure, low, kam, कम, कमी'))),
    advice:
      'Switch off now: an engine without oil pressure can seize in minutes. After 5 minutes check the level and top up if it is low. If the red light stays on with enough oil, do not run the engine.',
    verdict: 'stop',
  },
  {
    name: 'Engine warning light',
    sign: cue(
      anyOf(
        'check engine, engine light, engine warning, malfunction light, इंजन लाइट, इंजिन लाइट, इंजिन लाईट, चेक इंजन, चेक इंजिन',
      ),
    ),
    advice:
      'A steady light means that a fault is stored; a flashing one means a misfire, so stop. Check that the fuel cap is tight. Any OBD scanner can read the code: send it here, or a photo of the report.',
    verdict: 'gently',
  },
  {
    name: 'Dashboard light',
    sign: cue(
      near(
        anyOf('dashboard, warning, red, amber, yellow, blinking, flashing'),
        anyOf('light, lights, symbol'),
      ),
    ),
    advice:
      'A red or flashing light means stop and switch off; a steady amber one means have it checked soon. Tell me which symbol it is: engine, oil, battery, temperature or ABS.',
  },
  {
    name: 'Brake noise',
    sign: cue(near(brake, noise), near(brake, anyOf('squea*, grind*, screech*, judder*, vibrat*'))),
    advice:
      'Squealing is often dust, water or pads near their end. Grinding means that the pads are gone, so stop. Juddering suggests a warped disc. Test the brakes at walking pace before you go on.',
    verdict: 'gently',
  },
  {
    name: 'ABS or brake warning light',
    sign: cue(anyOf('abs'), near(brake, anyOf('warning'))),
    advice:
      'With only the amber ABS light, the brakes work but the wheels can lock. A red brake light with the handbrake fully off can mean low brake fluid: then do not drive.',
    verdict: 'gently',
  },
  {
    name: 'Exhaust smoke',
    sign: cue(smoke),
    advice:
      'From the exhaust, black smoke is too much fuel (often a clogged air filter), blue is burning oil, and thick white that lasts is coolant, so stop. Thin white vapour on a cold start is normal. Smoke from anywhere else may be fire: get away and call 112.',
    verdict: 'gently',
  },
  {
    name: 'Burning smell',
    sign: cue(near(smell, anyOf('burn*, jalne, jalka, जलने, जळका, जळल्या*, जळण्या*'))),
    advice:
      'Burnt plastic suggests wiring; a sharp smell after a hill or a jam suggests the clutch or a dragging brake; hot oil suggests a leak on to the exhaust. Switch off and let it cool. At any smoke, get away and call 112.',
    verdict: 'stop',
  },
  {
    name: 'Stalling or loss of power',
    sign: cue(
      anyOf(
        'stall*, cuts out, cut out, cuts off, jerk*, misfir*, sputter*, hesitat*, jhatk*, झटक*, band pad*, band ho*, बंद पड*, बंद हो*, limp mode',
      ),
      near(
        anyOf('power, pickup, pick up, पिकअप'),
        anyOf('los*, low, no, poor, kam, nahi, कम, कमी, नहीं, नाही'),
      ),
    ),
    advice:
      'Likely causes: low or dirty fuel, a worn spark plug, a clogged air or fuel filter, or a loose battery terminal. On a bike, try the reserve tap and open the fuel cap once in case its vent is blocked. Stop if it cuts out in traffic.',
    verdict: 'gently',
  },
  {
    name: 'Engine noise',
    sign: cue(anyOf('knocking'), near(engine, noise), near(engine, anyOf('knock*, rattl*, tick*'))),
    advice:
      'Check the oil level first. A deep knock that quickens with the engine can be a failing bearing. Light ticking is often valve clearance, and a squeal is usually a belt: those two can go slowly to a workshop.',
    verdict: 'stop',
  },
  {
    name: 'Clutch or gear trouble',
    sign: cue(
      anyOf('clutch*, क्लच*'),
      near(
        anyOf('gear*, गियर, गिअर*'),
        anyOf('stuck, hard, slip*, grind*, not, wont, nahi, atak*, अटक*, अडक*, नहीं, नाही'),
      ),
    ),
    advice:
      'Revs that rise without speed mean a slipping clutch. A lever or pedal that has gone slack means a snapped cable or lost fluid: then do not drive. Hard shifting is often clutch adjustment or low gear oil.',
    verdict: 'gently',
  },
  {
    name: 'Chain or drive belt trouble',
    sign: cue(anyOf('chain, sprocket, चेन, साखळी')),
    advice:
      'A loose, dry or jumped chain can lock the rear wheel. Switch off before you touch it, and keep fingers clear of the sprocket. Most bikes need 20 to 30 mm of slack; the figure is often on the swingarm.',
    verdict: 'stop',
  },
  {
    name: 'Steering trouble or wobble',
    sign: cue(anyOf('steering, wobbl*, pulls to, pulling to, vibrat*, स्टीयरिंग, स्टेअरिंग, डगमग*')),
    advice:
      'Look for a soft or bulging tyre, loose wheel nuts and a bent rim. Steering that suddenly turns heavy has lost its assistance. If all looks sound and it is only a mild shake at speed, go slowly and have the wheels balanced.',
    verdict: 'stop',
  },
  {
    name: 'Water in the vehicle',
    sign: cue(
      anyOf(
        'flood*, waterlog*, submerged, through water, pani ghus*, paani ghus*, pani me*, paani me*, पानी घुस*, पानी में, पाण्यात, पाणी शिर*',
      ),
    ),
    advice:
      'If it stopped in water, do not try to start it: water in a cylinder bends the engine’s rods. If the water is rising or flowing, leave the vehicle, get to high ground and call 112.',
    verdict: 'stop',
  },
  {
    name: 'Wrong fuel',
    sign: cue(
      anyOf('wrong fuel, petrol in diesel, diesel in petrol, misfuel*, गलत ईंधन, चुकीचे इंधन'),
      `petrol in(?: \\S+){1,2} diesel`,
      `diesel in(?: \\S+){1,2} petrol`,
    ),
    advice:
      'Do not start it or even switch the ignition on. The tank must be drained first; caught early, there is usually no damage.',
    verdict: 'stop',
  },
  {
    name: 'Out of fuel',
    sign: cue(near(fuel, anyOf('out of, is over, empty, finished, khatam, sampl*, खत्म, खतम, संपल*'))),
    advice:
      'Stop trying to start it, which harms the fuel pump, and move clear of traffic. A bike with a fuel tap may have a reserve. A diesel that ran dry may need its fuel lines bled.',
  },
  {
    name: 'Lights or horn not working',
    sign: cue(
      anyOf(
        'headl*, head light*, head lamp*, indicator*, horn, fuse*, brake light*, tail light*, हेडलाइट, हेडलाईट, हॉर्न, फ्यूज',
      ),
    ),
    advice:
      'One dead lamp is usually its bulb; several at once are a fuse or the battery. Replace a fuse only with one of the same rating. Do not drive after dark without lights.',
  },
  {
    name: 'AC not cooling',
    sign: cue(
      near(anyOf('ac, a c, air con*, aircon*, एसी'), anyOf('cool*, cold, warm, hot, not, thand*, ठंड*, थंड*')),
    ),
    advice:
      'Likely causes: low refrigerant, a clogged cabin filter or a failed fan. A failed fan can also overheat the engine, so watch the temperature.',
    verdict: 'soon',
  },
];

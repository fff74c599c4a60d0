import type { CodeFamily } from './family';

export const engineCodes: readonly CodeFamily[] = [
  {
    verdict: 'gently',
    causes:
      'a worn spark plug, a failed ignition coil or lead, a clogged injector, bad fuel or low compression',
    caution:
      'Stop if the warning light flashes or the engine shakes hard: unburnt fuel can overheat the catalytic converter.',
    meanings: {
      P0300: 'Random or multiple cylinder misfire',
      P0301: 'Cylinder 1 misfire',
      P0302: 'Cylinder 2 misfire',
      P0303: 'Cylinder 3 misfire',
      P0304: 'Cylinder 4 misfire',
      P0305: 'Cylinder 5 misfire',
      P0306: 'Cylinder 6 misfire',
      P0316: 'Misfire just after starting',
    },
  },
  {
    verdict: 'gently',
    causes: 'a failed ignition coil, a loose connector or damaged wiring',
    caution: 'Stop if the warning light flashes or the engine shakes hard.',
    meanings: {
      P0350: 'Ignition coil circuit fault',
      P0351: 'Ignition coil A circuit fault',
      P0352: 'Ignition coil B circuit fault',
      P0353: 'Ignition coil C circuit fault',
      P0354: 'Ignition coil D circuit fault',
    },
  },
  {
    verdict: 'soon',
    causes: 'a failed or loose knock sensor, or damaged wiring',
    caution: 'Avoid heavy loads and hard acceleration.',
    meanings: {
      P0325: 'Knock sensor 1 circuit fault',
      P0327: 'Knock sensor 1 signal too low',
      P0328: 'Knock sensor 1 signal too high',
    },
  },
  {
    verdict: 'gently',
    causes: 'a failed position sensor, damaged wiring or a damaged trigger wheel',
    caution: 'The engine may stall or not restart, so keep off the highway.',
    meanings: {
      P0335: 'Crankshaft position sensor A circuit fault',
      P0336: 'Crankshaft position sensor A reading out of range',
      P0339: 'Crankshaft position sensor A signal comes and goes',
      P0340: 'Camshaft position sensor A circuit fault',
      P0341: 'Camshaft position sensor A reading out of range',
    },
  },
  {
    verdict: 'gently',
    causes: 'low or dirty engine oil, a sticking valve timing solenoid or its wiring',
    caution: 'Check the oil level first.',
    meanings: {
      P0010: 'Intake camshaft actuator circuit fault (bank 1)',
      P0011: 'Intake camshaft timing too far advanced (bank 1)',
      P0012: 'Intake camshaft timing too far retarded (bank 1)',
      P0013: 'Exhaust camshaft actuator circuit fault (bank 1)',
      P0014: 'Exhaust camshaft timing too far advanced (bank 1)',
    },
  },
  {
    verdict: 'stop',
    causes: 'a stretched timing chain, a slipped timing belt, a faulty position sensor or low oil',
    caution: 'If the timing slips further it can wreck the engine.',
    meanings: {
      P0016: 'Crankshaft and intake camshaft out of step (bank 1)',
      P0017: 'Crankshaft and exhaust camshaft out of step (bank 1)',
    },
  },
  {
    verdict: 'gently',
    causes: 'a failed engine temperature sensor, a corroded connector or low coolant',
    caution: 'The gauge may be wrong. Stop at any steam or hot smell.',
    meanings: {
      P0115: 'Engine coolant temperature sensor circuit fault',
      P0116: 'Engine coolant temperature sensor reading out of range',
      P0117: 'Engine coolant temperature sensor signal too low',
      P0118: 'Engine coolant temperature sensor signal too high',
    },
  },
  {
    verdict: 'soon',
    causes: 'a thermostat stuck open, low coolant or a faulty temperature sensor',
    meanings: {
      P0125: 'Engine too cold for closed-loop fuel control',
      P0128: 'Coolant stays below the thermostat\u2019s temperature',
    },
  },
  {
    verdict: 'stop',
    causes: 'low coolant or oil, a failed fan or water pump, or a thermostat stuck shut',
    caution: 'Never open the radiator cap while the engine is hot.',
    meanings: {
      P0217: 'Engine overheating',
      P0298: 'Engine oil overheating',
    },
  },
  {
    verdict: 'gently',
    causes: 'a blown fuse, a failed fan relay or motor, or damaged wiring',
    caution: 'The engine can overheat in slow traffic. Stop if the temperature climbs.',
    meanings: {
      P0480: 'Cooling fan 1 control circuit fault',
      P0481: 'Cooling fan 2 control circuit fault',
    },
  },
  {
    verdict: 'stop',
    causes: 'low oil, a worn oil pump, or a failed pressure sensor or its wiring',
    caution: 'It may be only the sensor, but minutes without oil pressure ruin an engine.',
    meanings: {
      P0520: 'Oil pressure sensor circuit fault',
      P0521: 'Oil pressure sensor reading out of range',
      P0522: 'Oil pressure sensor signal too low',
      P0524: 'Engine oil pressure too low',
    },
  },
  {
    verdict: 'soon',
    causes: 'a burnt-out glow plug, a failed glow plug relay or damaged wiring',
    caution: 'Cold starts may be hard.',
    meanings: {
      P0380: 'Glow plug circuit A fault',
      P0670: 'Glow plug control module circuit fault',
      P0671: 'Glow plug circuit fault, cylinder 1',
    },
  },
];

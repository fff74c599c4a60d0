import type { CodeFamily } from './family';

export const airCodes: readonly CodeFamily[] = [
  {
    verdict: 'gently',
    causes:
      'a dirty or failed air flow sensor, a split intake hose, a clogged air filter or a loose connector',
    meanings: {
      P0100: 'Mass air flow sensor circuit fault',
      P0101: 'Mass air flow sensor reading out of range',
      P0102: 'Mass air flow sensor signal too low',
      P0103: 'Mass air flow sensor signal too high',
    },
  },
  {
    verdict: 'gently',
    causes: 'a failed or sooted manifold pressure sensor, a cracked vacuum hose or damaged wiring',
    meanings: {
      P0105: 'Manifold pressure (MAP) sensor circuit fault',
      P0106: 'Manifold pressure (MAP) sensor reading out of range',
      P0107: 'Manifold pressure (MAP) sensor signal too low',
      P0108: 'Manifold pressure (MAP) sensor signal too high',
    },
  },
  {
    verdict: 'soon',
    causes: 'an unplugged or failed intake air temperature sensor, or damaged wiring',
    meanings: {
      P0110: 'Intake air temperature sensor circuit fault',
      P0111: 'Intake air temperature sensor reading out of range',
      P0112: 'Intake air temperature sensor signal too low',
      P0113: 'Intake air temperature sensor signal too high',
    },
  },
  {
    verdict: 'gently',
    causes: 'a worn throttle or pedal position sensor, a dirty throttle body or a corroded connector',
    caution:
      'Power may drop without warning, so do not overtake. Stop if the engine does not follow the throttle.',
    meanings: {
      P0120: 'Throttle position sensor A circuit fault',
      P0121: 'Throttle position sensor A reading out of range',
      P0122: 'Throttle position sensor A signal too low',
      P0123: 'Throttle position sensor A signal too high',
      P0222: 'Throttle position sensor B signal too low',
      P0223: 'Throttle position sensor B signal too high',
      P2122: 'Accelerator pedal position sensor D signal too low',
      P2127: 'Accelerator pedal position sensor E signal too low',
      P2135: 'Throttle position sensors A and B disagree',
      P2138: 'Accelerator pedal position sensors D and E disagree',
    },
  },
  {
    verdict: 'stop',
    causes: 'a jammed or heavily sooted throttle body, a failed throttle motor or damaged wiring',
    meanings: {
      P2101: 'Throttle motor circuit out of range',
      P2111: 'Throttle stuck open',
      P2112: 'Throttle stuck closed',
    },
  },
  {
    verdict: 'soon',
    causes: 'a dirty throttle body, a sticking idle valve or a vacuum leak',
    meanings: {
      P0505: 'Idle control system fault',
      P0506: 'Idle speed lower than expected',
      P0507: 'Idle speed higher than expected',
    },
  },
  {
    verdict: 'gently',
    causes: 'a split or loose boost hose, a sticking wastegate or turbo vanes, or a failed boost sensor',
    caution: 'Avoid hard acceleration. Stop if there is a loud whine or thick smoke.',
    meanings: {
      P0234: 'Turbo boost too high',
      P0235: 'Turbo boost sensor A circuit fault',
      P0299: 'Turbo boost too low',
    },
  },
];

import type { CodeFamily } from './family';

export const fuelCodes: readonly CodeFamily[] = [
  {
    verdict: 'gently',
    causes:
      'a vacuum or intake leak, a dirty air flow sensor, a clogged fuel filter or injector, or a weak fuel pump',
    meanings: {
      P0171: 'Fuel mixture too lean (bank 1)',
      P0174: 'Fuel mixture too lean (bank 2)',
      P2096: 'Fuel trim after the catalytic converter too lean (bank 1)',
      P2187: 'Fuel mixture too lean at idle (bank 1)',
    },
  },
  {
    verdict: 'gently',
    causes:
      'a clogged air filter, a leaking injector, high fuel pressure, a faulty oxygen sensor or a badly tuned CNG kit',
    meanings: {
      P0172: 'Fuel mixture too rich (bank 1)',
      P0175: 'Fuel mixture too rich (bank 2)',
      P2188: 'Fuel mixture too rich at idle (bank 1)',
    },
  },
  {
    verdict: 'gently',
    causes: 'a clogged fuel filter, a weak pump, a faulty pressure regulator or sensor, or bad fuel',
    caution: 'The engine may cut out, so keep off the highway.',
    meanings: {
      P0087: 'Fuel rail pressure too low',
      P0088: 'Fuel rail pressure too high',
      P0089: 'Fuel pressure regulator 1 not working as expected',
      P0190: 'Fuel rail pressure sensor circuit fault',
      P0191: 'Fuel rail pressure sensor reading out of range',
      P0193: 'Fuel rail pressure sensor signal too high',
    },
  },
  {
    verdict: 'stop',
    causes: 'a leaking high-pressure pipe, injector or pressure relief valve',
    caution: 'Leaking fuel can catch fire. Never feel for the leak with your hand.',
    meanings: {
      P0093: 'Large leak detected in the fuel system',
    },
  },
  {
    verdict: 'gently',
    causes: 'a failed injector, a loose connector, or chafed or rat-bitten wiring',
    caution: 'Stop if the engine shakes or the warning light flashes.',
    meanings: {
      P0200: 'Injector circuit fault',
      P0201: 'Injector circuit fault, cylinder 1',
      P0202: 'Injector circuit fault, cylinder 2',
      P0203: 'Injector circuit fault, cylinder 3',
      P0204: 'Injector circuit fault, cylinder 4',
      P0261: 'Injector circuit voltage too low, cylinder 1',
      P0262: 'Injector circuit voltage too high, cylinder 1',
    },
  },
  {
    verdict: 'gently',
    causes: 'a blown fuse, a failed pump relay, a failed pump or damaged wiring',
    caution: 'The engine may cut out or not restart, so keep off the highway.',
    meanings: {
      P0230: 'Fuel pump primary circuit fault',
      P0627: 'Fuel pump control circuit open',
    },
  },
  {
    verdict: 'soon',
    causes: 'a worn fuel level sender or its wiring',
    caution: 'Do not trust the fuel gauge.',
    meanings: {
      P0460: 'Fuel level sensor circuit fault',
      P0463: 'Fuel level sensor signal too high',
    },
  },
];

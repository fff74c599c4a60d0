import type { CodeFamily } from './family';

export const exhaustCodes: readonly CodeFamily[] = [
  {
    verdict: 'soon',
    causes: 'an aged oxygen sensor, an exhaust leak near it or burnt wiring',
    meanings: {
      P0130: 'Front oxygen sensor circuit fault (bank 1)',
      P0131: 'Front oxygen sensor voltage too low (bank 1)',
      P0132: 'Front oxygen sensor voltage too high (bank 1)',
      P0133: 'Front oxygen sensor slow to respond (bank 1)',
      P0134: 'Front oxygen sensor shows no activity (bank 1)',
      P0136: 'Rear oxygen sensor circuit fault (bank 1)',
      P0137: 'Rear oxygen sensor voltage too low (bank 1)',
      P0138: 'Rear oxygen sensor voltage too high (bank 1)',
      P0139: 'Rear oxygen sensor slow to respond (bank 1)',
      P0140: 'Rear oxygen sensor shows no activity (bank 1)',
      P2195: 'Front oxygen sensor stuck on lean (bank 1)',
      P2196: 'Front oxygen sensor stuck on rich (bank 1)',
    },
  },
  {
    verdict: 'soon',
    causes: 'a burnt-out heater inside the oxygen sensor, a blown fuse or damaged wiring',
    meanings: {
      P0030: 'Front oxygen sensor heater control circuit fault (bank 1)',
      P0031: 'Front oxygen sensor heater circuit voltage too low (bank 1)',
      P0032: 'Front oxygen sensor heater circuit voltage too high (bank 1)',
      P0036: 'Rear oxygen sensor heater control circuit fault (bank 1)',
      P0135: 'Front oxygen sensor heater fault (bank 1)',
      P0141: 'Rear oxygen sensor heater fault (bank 1)',
    },
  },
  {
    verdict: 'soon',
    causes: 'a worn catalytic converter, an exhaust leak, a faulty rear oxygen sensor or an old misfire',
    caution: 'The vehicle may fail its PUC test.',
    meanings: {
      P0420: 'Catalytic converter efficiency too low (bank 1)',
      P0430: 'Catalytic converter efficiency too low (bank 2)',
    },
  },
  {
    verdict: 'soon',
    causes: 'an exhaust gas recirculation valve or passage blocked with soot, or a failed valve or sensor',
    meanings: {
      P0400: 'Exhaust gas recirculation (EGR) flow fault',
      P0401: 'Exhaust gas recirculation (EGR) flow too low',
      P0402: 'Exhaust gas recirculation (EGR) flow too high',
      P0403: 'Exhaust gas recirculation (EGR) control circuit fault',
      P0404: 'Exhaust gas recirculation (EGR) control out of range',
      P0405: 'Exhaust gas recirculation (EGR) sensor A signal too low',
    },
  },
  {
    verdict: 'soon',
    causes: 'a loose or worn fuel cap, a cracked vapour hose, or a faulty purge or vent valve',
    caution: 'Stop if you smell fuel.',
    meanings: {
      P0440: 'Fuel vapour (EVAP) system fault',
      P0441: 'Fuel vapour (EVAP) purge flow incorrect',
      P0442: 'Small leak in the fuel vapour (EVAP) system',
      P0443: 'Fuel vapour (EVAP) purge valve circuit fault',
      P0444: 'Fuel vapour (EVAP) purge valve circuit open',
      P0446: 'Fuel vapour (EVAP) vent control circuit fault',
      P0455: 'Large leak in the fuel vapour (EVAP) system',
      P0456: 'Very small leak in the fuel vapour (EVAP) system',
    },
  },
  {
    verdict: 'gently',
    causes: 'a diesel particulate filter blocked by short trips or cracked, or a faulty pressure sensor',
    caution: 'Follow the handbook\u2019s steps for cleaning the filter, and do not park over dry grass.',
    meanings: {
      P2002: 'Diesel particulate filter efficiency too low (bank 1)',
      P2452: 'Diesel particulate filter pressure sensor A circuit fault',
      P2463: 'Diesel particulate filter blocked with soot',
    },
  },
  {
    verdict: 'gently',
    causes: 'old or diluted AdBlue, a blocked AdBlue injector or a faulty NOx sensor',
    caution: 'If it is ignored, the vehicle may refuse to restart.',
    meanings: {
      P20EE: 'NOx (SCR) catalyst efficiency too low (bank 1)',
    },
  },
];

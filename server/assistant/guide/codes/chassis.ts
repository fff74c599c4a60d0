import type { CodeFamily } from './family';

export const chassisCodes: readonly CodeFamily[] = [
  {
    verdict: 'gently',
    causes: 'a weak battery, loose or corroded terminals, a slipping belt or a failing alternator',
    caution: 'The engine stops when the battery runs down. Switch off what you do not need.',
    meanings: {
      P0560: 'System voltage fault',
      P0562: 'System voltage too low',
      P0620: 'Alternator control circuit fault',
    },
  },
  {
    verdict: 'stop',
    causes: 'a failed voltage regulator or rectifier, or a loose battery cable',
    caution: 'Overcharging can burst the battery and burn electronics.',
    meanings: {
      P0563: 'System voltage too high',
    },
  },
  {
    verdict: 'gently',
    causes: 'low battery voltage, a poor earth, water in the control unit or a failed control unit',
    caution: 'Stop if the engine cuts out or runs unevenly.',
    meanings: {
      P0601: 'Engine control unit memory checksum error',
      P0603: 'Engine control unit keep-alive memory error',
      P0605: 'Engine control unit read-only memory error',
      P0606: 'Engine control unit processor fault',
    },
  },
  {
    verdict: 'gently',
    causes: 'a failed speed sensor, damaged wiring or a fault in the ABS',
    caution: 'The speedometer and ABS may not work.',
    meanings: {
      P0500: 'Vehicle speed sensor fault',
      P0501: 'Vehicle speed sensor reading out of range',
    },
  },
  {
    verdict: 'gently',
    causes: 'a failed or badly set brake light switch, or a blown fuse',
    caution: 'Check that the brake lights work before you move.',
    meanings: {
      P0504: 'Brake switches A and B disagree',
      P0571: 'Brake switch A circuit fault',
    },
  },
  {
    verdict: 'gently',
    causes: 'a fault stored in the gearbox\u2019s own control unit, which a fuller scan will name',
    meanings: {
      P0700: 'Gearbox control system fault',
    },
  },
  {
    verdict: 'gently',
    causes: 'a failed gearbox sensor or solenoid, low or old gearbox fluid, or damaged wiring',
    caution: 'Stop if the gearbox slips, bangs or smells burnt.',
    meanings: {
      P0705: 'Gear selector position sensor circuit fault',
      P0715: 'Gearbox input speed sensor circuit fault',
      P0720: 'Gearbox output speed sensor circuit fault',
      P0730: 'Incorrect gear ratio',
      P0740: 'Torque converter clutch circuit fault',
      P0741: 'Torque converter clutch slipping or stuck off',
      P0750: 'Shift solenoid A fault',
      P0755: 'Shift solenoid B fault',
    },
  },
  {
    verdict: 'gently',
    causes: 'a dirty or failed wheel speed sensor, a damaged sensor ring or a broken wire',
    caution: 'The brakes work, but ABS may not. Leave more room, above all in rain.',
    meanings: {
      C0035: 'Left front wheel speed sensor fault',
    },
  },
  {
    verdict: 'gently',
    causes: 'a weak battery, a blown fuse, a corroded connector, or chafed or rat-bitten network wiring',
    caution: 'Stop if the engine cuts out, or the steering or brakes feel different.',
    meanings: {
      U0001: 'High-speed CAN network fault',
      U0073: 'Control unit network switched off',
      U0100: 'Lost contact with the engine control unit',
      U0101: 'Lost contact with the gearbox control unit',
      U0121: 'Lost contact with the ABS control unit',
      U0131: 'Lost contact with the power steering control unit',
      U0140: 'Lost contact with the body control unit',
      U0151: 'Lost contact with the airbag control unit',
      U0155: 'Lost contact with the instrument panel',
    },
  },
];

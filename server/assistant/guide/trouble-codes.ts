import { airCodes } from './codes/air';
import { chassisCodes } from './codes/chassis';
import { engineCodes } from './codes/engine';
import { exhaustCodes } from './codes/exhaust';
import type { CodeFamily } from './codes/family';
import { fuelCodes } from './codes/fuel';

type KnownCode = Omit<CodeFamily, 'meanings'> & { meaning: string };

export const knownCodes: ReadonlyMap<string, KnownCode> = new Map(
  [airCodes, fuelCodes, engineCodes, exhaustCodes, chassisCodes]
    .flat()
    .flatMap(({ meanings, ...family }) =>
      Object.entries(meanings).map(([code, meaning]) => [code, { ...family, meaning }] as const),
    ),
);

const systems: Readonly<Record<string, string>> = {
  P: 'the engine or gearbox',
  C: 'the chassis (brakes, steering or suspension)',
  B: 'the body (airbags, locks, lights or air conditioning)',
  U: 'the network between control units',
};

/** What the third sign of a P0 or P2 code says, by SAE J2012. */
const powertrainParts: Readonly<Record<string, string>> = {
  0: 'fuel and air metering or emission control',
  1: 'fuel and air metering',
  2: 'fuel and air metering',
  3: 'the ignition system or misfires',
  4: 'emission control',
  5: 'speed control, idle control or an auxiliary input',
  6: 'a control unit or its outputs',
  7: 'the gearbox',
};

/** All that the form of a code tells, for one that is not in the tables. */
export function decode(code: string): { system: string; makersOwn: boolean } {
  const part = /^P[02]/.test(code) ? powertrainParts[code.charAt(2)] : undefined;
  return {
    system: part ?? systems[code.charAt(0)] ?? '',
    makersOwn: /^(P1|P3[0-3]|[BCU][12])/.test(code),
  };
}

import { createStore, type StoreApi } from 'zustand';
import type { AddressLookup, Place } from '@shared/api/coverage';
import { isRough } from '@shared/rules/fix';
import { isRealPoint, type Point } from '@shared/rules/geo';
import { checkAddress } from '@shared/rules/request';
import { api } from '@/lib/api';
import { confirm as confirmWithUser } from '@/lib/confirm';
import { locateDevice, type DeviceFix } from '@/lib/device-position';
import { useLanguage } from '@/lib/language';
import { texts } from './texts';

interface ChosenPin extends Point {
  address: string;
}

export type Destination = Point & Partial<Pick<Place, 'kind'>>;

export interface PinState {
  point: Point | null;
  /** `unknown`: the look-up failed, so the server judges on submit. */
  verdict: 'unset' | 'checking' | 'covered' | 'outside' | 'unknown';
  /** The last answer. While `checking` it is that of the pin's previous place. */
  lookup: AddressLookup | null;
  address: string;
  /** The address is the user's own words, which no look-up replaces. */
  addressTyped: boolean;
  device: 'idle' | 'locating' | 'denied' | 'unavailable';
  /** The accuracy of a rough fix that the pin still stands on. */
  roughM: number | null;
  /** The pin stands where naming a town put it, which says little of where the vehicle is. */
  isTownCentre: boolean;
  /** Rises when the pin jumps, so that the map follows. */
  jumps: number;
  touched: boolean;
  /** `confirm` has refused, so what is missing shows as an error. */
  refused: boolean;
  moveTo: (point: Point) => void;
  jumpTo: (place: Destination) => void;
  typeAddress: (address: string) => void;
  takeFoundAddress: () => void;
  locate: () => void;
  recheck: () => void;
  /** Waits for a running fix or look-up. Null when the picker is showing why there is nothing to send. */
  confirm: () => Promise<ChosenPin | null>;
}

/** A drag reports many points, and only the last needs an address. */
const SETTLE_MS = 150;

export type KeptPin = ChosenPin & Partial<Pick<PinState, 'addressTyped' | 'isTownCentre'>>;

/** `by-hand` is for an operator, whose own position is not the caller's. */
export type PinStart = KeptPin | 'device' | 'by-hand';

function askAboutTownCentre(): Promise<boolean> {
  const language = useLanguage.getState();
  return confirmWithUser({
    title: texts.isVehicleHere[language],
    message: texts.townCentre[language],
    confirmLabel: texts.sendHere[language],
    cancelLabel: texts.moveIt[language],
  });
}

export function createPinStore(from: PinStart): StoreApi<PinState> {
  const start = typeof from === 'string' ? undefined : from;
  return createStore<PinState>((set, get, store) => {
    // Each counts its attempts, so that a late answer can tell that it is no longer wanted.
    let lookups = 0;
    let fixes = 0;

    async function lookUp(point: Point, delayMs: number): Promise<void> {
      const attempt = ++lookups;
      set({ verdict: 'checking' });
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (attempt !== lookups) return;
      const lookup = await api('GET /geo/address', { query: point }).catch(() => null);
      if (attempt !== lookups) return;
      const { addressTyped, address } = get();
      const isKept = addressTyped || (point.lat === start?.lat && point.lng === start.lng);
      const covered = lookup?.regionId ? 'covered' : 'outside';
      set({
        lookup,
        verdict: lookup ? covered : 'unknown',
        address: isKept ? address : (lookup?.address ?? ''),
      });
    }

    function place({ lat, lng }: Point, change: Partial<PinState>, delayMs = 0): void {
      const point = { lat, lng };
      if (!isRealPoint(point)) return;
      fixes++;
      set({
        point,
        verdict: 'checking',
        device: 'idle',
        roughM: null,
        isTownCentre: false,
        refused: false,
        ...change,
      });
      void lookUp(point, delayMs);
    }

    async function locate(): Promise<void> {
      const attempt = ++fixes;
      const take = (fix: DeviceFix): void => {
        if (attempt === fixes)
          place(fix, { jumps: get().jumps + 1, roughM: isRough(fix) ? fix.accuracyM : null });
      };
      set({ device: 'locating' });
      const located = await locateDevice(take);
      if (located.ok) take(located.fix);
      else if (attempt === fixes) set({ device: located.reason });
    }

    const isBusy = (): boolean => get().device === 'locating' || get().verdict === 'checking';
    const settled = (): Promise<void> =>
      new Promise((resolve) => {
        const stop = store.subscribe(() => {
          if (isBusy()) return;
          stop();
          resolve();
        });
      });

    async function confirm(): Promise<ChosenPin | null> {
      const warnedOf = get().roughM;
      if (isBusy()) await settled();
      const { point, verdict, address, roughM } = get();
      const checked = checkAddress(address);
      const isSendable = verdict !== 'outside' && (roughM === null || roughM === warnedOf);
      if (point && checked.ok && isSendable && (!get().isTownCentre || (await askAboutTownCentre()))) {
        set({ isTownCentre: false });
        return { ...point, address: checked.value };
      }
      set({ refused: true });
      return null;
    }

    return {
      point: start ? { lat: start.lat, lng: start.lng } : null,
      verdict: start ? 'checking' : 'unset',
      lookup: null,
      address: start?.address ?? '',
      addressTyped: start?.addressTyped ?? false,
      isTownCentre: start?.isTownCentre ?? false,
      device: from === 'device' ? 'locating' : 'idle',
      roughM: null,
      jumps: 0,
      touched: false,
      refused: false,
      moveTo: (point) => place(point, { touched: true }, SETTLE_MS),
      jumpTo: (point) =>
        place(point, { touched: true, jumps: get().jumps + 1, isTownCentre: point.kind === 'town' }),
      typeAddress: (address) => set({ address, addressTyped: address.trim() !== '', touched: true }),
      takeFoundAddress: () => set(({ lookup }) => ({ address: lookup?.address ?? '', addressTyped: false })),
      locate: () => void locate(),
      recheck() {
        const { point } = get();
        if (point) void lookUp(point, 0);
      },
      confirm,
    };
  });
}

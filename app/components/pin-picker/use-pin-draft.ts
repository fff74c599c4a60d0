import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useOnline } from '@/lib/online';
import { onSocket } from '@/lib/socket';
import { createPinStore, type PinStart, type PinState } from './pin-store';

export type PinDraft = PinState;

/** The pin being chosen. Call it above the picker, so that the fix and the address are ready when it shows. */
export function usePinDraft(start: PinStart = 'device'): PinDraft {
  const [store] = useState(() => createPinStore(start));
  useEffect(() => {
    const { device, recheck, locate } = store.getState();
    if (device === 'locating') locate();
    else recheck();
  }, [store]);
  // A region may open or close while the pin stands still.
  useEffect(
    () => onSocket('changed', ({ topic }) => topic === 'regions' && store.getState().recheck()),
    [store],
  );
  // A look-up that failed is tried again with the connection.
  useEffect(
    () =>
      useOnline.subscribe((online) => {
        const { verdict, recheck } = store.getState();
        if (online && verdict === 'unknown') recheck();
      }),
    [store],
  );
  return useStore(store);
}

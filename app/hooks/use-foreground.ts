import { AppState } from 'react-native';
import { create } from 'zustand';

/** False while the app is in the background, or its browser tab is hidden. */
export const useForeground = create<boolean>((set) => {
  AppState.addEventListener('change', (state) => set(state !== 'background', true));
  return AppState.currentState !== 'background';
});

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>((set) => {
  const follow = (reduced: boolean): void => set(reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  return false;
});

const USUAL_PIXELS = 16;

/** React Native for Web sets type in pixels, which the browser's font size setting does not reach. */
export const SCALE_TO_APPLY = Math.max(
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PIXELS,
  1,
);

export const useTextScale = (): number => SCALE_TO_APPLY;

/** A phone has no reload, and cannot ask before the app is closed. */
export function useUnloadGuard(_unsaved: boolean): void {}

// A phone's Back reaches a sheet through its modal, and a screen through `useHardwareBack`.
export function useCloseOnBrowserBack(_onClose: () => void): void {}

export function useBrowserBack(_onBack: (() => void) | undefined): void {}

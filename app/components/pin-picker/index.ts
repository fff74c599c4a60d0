export { PinPicker } from './pin-picker';
export { usePinDraft, type PinDraft } from './use-pin-draft';
export type { KeptPin } from './pin-store';

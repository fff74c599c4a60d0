import { create } from 'zustand';

export const useToast = create<{ message: string } | null>(() => null);

/** Says briefly that something is done. What the user must act on belongs in a Banner. */
export const toast = (message: string): void => useToast.setState({ message }, true);

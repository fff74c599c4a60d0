import { create } from 'zustand';

/** Whether the server can be reached, inferred from calls and the socket's heartbeat. */
export const useOnline = create<boolean>(() => true);

export const setOnline = (online: boolean): void => useOnline.setState(online, true);

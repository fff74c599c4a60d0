import type { PushMessage, PushPermission } from './push-gateway';

// With no push vendor a phone alerts only inside the app, which needs no leave from the system.

export const systemPermission = (): PushPermission => 'granted';

export const requestSystemPermission = async (): Promise<PushPermission> => 'granted';

/** Alerts a user who is not looking at the app, and returns whether it could. */
export const showSystemAlert = (_message: PushMessage, _onPress: () => void): boolean => false;

import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@shared/rules/india-time';
import { seal, unseal } from './sealed';
import { useSession } from './session-store';

// Storage may be full, blocked or damaged. Nothing kept here is the only copy of what the server has
// accepted, so every failure reads as "nothing stored".

const PREFIX = 'account:';

interface Stored<Value> {
  savedAt: number;
  value: Value;
}

const prefixOf = (accountId: string): string => `${PREFIX}${accountId}:`;
const signedInId = (): string | undefined => useSession.getState().profile?.id;
const read = async <Value>(key: string): Promise<Stored<Value> | undefined> =>
  unseal(await AsyncStorage.getItem(key).catch(() => null));

export async function readForAccount<Value>(
  name: string,
  accountId = signedInId(),
): Promise<Value | undefined> {
  return accountId ? (await read<Value>(prefixOf(accountId) + name))?.value : undefined;
}

/** Keeps a value for the signed-in account until sign-out; undefined removes it. */
export async function writeForAccount(name: string, value: unknown): Promise<void> {
  const accountId = signedInId();
  if (!accountId) return;
  const key = prefixOf(accountId) + name;
  const remove = (): Promise<void> => AsyncStorage.removeItem(key).catch(() => undefined);
  if (value === undefined) return remove();
  // An older copy must not outlive a failed write: it may hold what this one leaves out.
  await AsyncStorage.setItem(key, seal({ savedAt: Date.now(), value })).catch(remove);
}

async function removeWhere(isDoomed: (key: string) => boolean | Promise<boolean>): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys().catch(() => [])) {
    if (key.startsWith(PREFIX) && (await isDoomed(key)))
      await AsyncStorage.removeItem(key).catch(() => undefined);
  }
}

export const wipeAccount = (accountId: string): Promise<void> =>
  removeWhere((key) => key.startsWith(prefixOf(accountId)));

/** Another account's records belong to another browser tab, which may have closed without signing out. */
export const wipeAbandonedAccounts = (ownId: string | undefined): Promise<void> =>
  removeWhere(async (key) => {
    if (ownId && key.startsWith(prefixOf(ownId))) return false;
    return ((await read(key))?.savedAt ?? 0) < Date.now() - DAY_MS;
  });

// sessionStorage ends with its tab, and lets each tab be signed in to another account.

export const getItemAsync = async (key: string): Promise<string | null> => sessionStorage.getItem(key);

export const setItemAsync = async (key: string, value: string): Promise<void> =>
  sessionStorage.setItem(key, value);

export const deleteItemAsync = async (key: string): Promise<void> => sessionStorage.removeItem(key);

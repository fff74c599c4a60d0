/** The server's origin, or null when the build names none that it may use. Release builds insist on TLS. */
export function serverAddress(): string | null {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') ?? '';
  return (__DEV__ ? /^https?:\/\/./ : /^https:\/\/./).test(address) ? address : null;
}

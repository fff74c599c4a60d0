/** The server serves the web app itself, except under live reload. */
export const serverAddress = (): string | null =>
  (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;

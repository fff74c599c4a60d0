/** Why the server closed a socket. Any other code means: reconnect with backoff. */
export const socketCloses = {
  /** The token is missing, expired or revoked. Refresh it, then reconnect. */
  unauthorised: 4401,
  /** Too many messages, or too many sockets for one account. */
  overLimit: 4429,
  malformed: 4400,
  restarting: 1012,
} as const;

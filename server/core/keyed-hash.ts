import { createHmac } from 'node:crypto';

/** A phone number has too few digits for a plain hash to hide it. `purpose` keeps different uses unlinkable. */
export const keyedHash = (secret: string, purpose: string, value: string): string =>
  createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');

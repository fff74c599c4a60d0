import { randomBytes, subtle, timingSafeEqual } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Tokens } from '@shared/api/auth';
import type { Config } from '../core/config';
import { keyedHash } from '../core/keyed-hash';

export interface RefreshClaims {
  sessionId: string;
  generation: number;
  nonce: string;
}

export interface TokenMint {
  issue: (sessionId: string, generation: number) => Promise<Tokens>;
  readAccess: (token: string) => Promise<{ sessionId: string; expiresAt: number } | undefined>;
  readRefresh: (token: string) => RefreshClaims | undefined;
}

export async function createTokenMint({ secret, accessTokenSeconds }: Config): Promise<TokenMint> {
  const accessSecret = Buffer.from(keyedHash(secret, 'access', ''));
  const key = await subtle.importKey('raw', accessSecret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  const sealed = (claims: string): string => `${claims}.${keyedHash(secret, 'refresh', claims)}`;

  return {
    issue: async (sessionId, generation) => ({
      accessToken: await new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(sessionId)
        .setIssuedAt()
        .setExpirationTime(`${accessTokenSeconds}s`)
        .sign(key),
      refreshToken: sealed(`${sessionId}.${generation}.${randomBytes(16).toString('base64url')}`),
    }),

    async readAccess(token) {
      const { sub, exp } =
        (await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => undefined))?.payload ?? {};
      return sub && exp ? { sessionId: sub, expiresAt: exp * 1000 } : undefined;
    },

    readRefresh(token) {
      const [sessionId = '', generation = '', nonce = ''] = token.split('.');
      const given = Buffer.from(token);
      const expected = Buffer.from(sealed(`${sessionId}.${generation}.${nonce}`));
      const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
      return isGenuine ? { sessionId, generation: Number(generation), nonce } : undefined;
    },
  };
}

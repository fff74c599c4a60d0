import { z } from 'zod';
import { checkPhone, checkSignInCode } from '../rules/phone';
import { ruled } from './fields';
import { profile } from './profiles';
import { routeTable } from './route';

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;

const refreshToken = tokens.pick({ refreshToken: true });

export const authRoutes = routeTable({
  'POST /auth/otp/request': {
    summary: 'Text a sign-in code to a phone',
    access: 'public',
    body: z.object({ phone: ruled(checkPhone) }),
    reply: z.object({ phone: z.string() }),
  },
  'POST /auth/otp/verify': {
    summary: 'Exchange a code for tokens; `profile` is null until set-up',
    access: 'public',
    body: z.object({ phone: ruled(checkPhone), code: ruled(checkSignInCode) }),
    reply: tokens.extend({ profile: profile.nullable() }),
  },
  'POST /auth/refresh': {
    summary: 'Exchange a refresh token for a new pair',
    access: 'public',
    body: refreshToken,
    reply: tokens,
  },
  'POST /auth/sign-out': {
    summary: 'End a sign-in',
    access: 'public',
    body: refreshToken.extend({
      secondsAgo: z
        .int32()
        .min(0)
        .default(0)
        .describe(
          'For a sign-out made offline. Duty goes on if another device has signed in or renewed since',
        ),
    }),
  },
});

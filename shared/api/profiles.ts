import { z } from 'zod';
import { languages } from '../phrase';
import { checkName, checkReferralCode, roles } from '../rules/profile';
import { id, instant, optionalText, ruled } from './fields';
import { routeTable } from './route';

export const profile = z.object({
  id,
  phone: z.string(),
  name: z.string(),
  role: z.enum(roles),
  referralCode: z.string(),
  language: z.enum(languages).describe('For texts to the phone and notifications on the socket'),
  textAlerts: z.boolean().describe('Whether a key notification that no app has shown is sent by SMS'),
  createdAt: instant,
});
export type Profile = z.output<typeof profile>;

export const profileRoutes = routeTable({
  'POST /me': {
    summary: 'Set up the profile of a verified phone',
    access: 'signed_in',
    body: z.object({ name: ruled(checkName), referralCode: optionalText(checkReferralCode) }),
    reply: profile,
    creates: true,
  },
  'GET /me': { summary: 'The caller’s profile; 404 until it is set up', access: 'signed_in', reply: profile },
  'PATCH /me': {
    summary: 'Change the caller’s name or preferences',
    access: roles,
    body: z
      .object({ name: ruled(checkName), language: z.enum(languages), textAlerts: z.boolean() })
      .partial(),
    reply: profile,
  },
});

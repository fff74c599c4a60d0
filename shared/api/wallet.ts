import { z } from 'zod';
import { id, instant, page, pageQuery } from './fields';
import { routeTable } from './route';

const walletTransaction = z.object({
  id,
  amountPaise: z.int(),
  kind: z.enum(['referral_reward', 'adjustment']),
  refId: id,
  createdAt: instant,
});
export type WalletTransaction = z.output<typeof walletTransaction>;

export const walletRoutes = routeTable({
  'GET /wallet': {
    summary: 'The caller’s balance and transactions',
    access: ['customer'],
    query: pageQuery,
    reply: page(walletTransaction).extend({ balancePaise: z.int() }),
  },
  'GET /referrals': {
    summary: 'How many friends joined with the caller’s code, and what that earned',
    access: ['customer'],
    reply: z.object({ count: z.int(), rewardedCount: z.int(), earnedPaise: z.int() }),
  },
});

import type { walletRoutes } from '@shared/api/wallet';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';
import { referralFigures } from './referrals';
import { walletOf } from './wallet';

export const walletFeature = ({ db }: Core): Handlers<typeof walletRoutes> => ({
  'GET /wallet': ({ caller, query }) => walletOf(db, caller.id, query),
  'GET /referrals': ({ caller }) => referralFigures(db, caller.id),
});

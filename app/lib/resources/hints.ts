import type { RouteKey } from '@shared/api/routes';
import type { Topic } from '@shared/api/socket';

/** What may have changed. `requests` stands for both `request.status` and `queue.changed`. */
export type Hint = Topic | 'requests';

const hintsByPath: readonly (readonly [RegExp, Hint])[] = [
  [/^(requests|request-counts|jobs|queue|active)$/, 'requests'],
  [/^(notifications|notification-count)$/, 'inbox'],
  [/^mechanics$/, 'team'],
  [/^(plans|subscriptions?)$/, 'plans'],
  [/^(wallet|referrals)$/, 'wallet'],
  [/^vehicles$/, 'vehicles'],
  [/^duty$/, 'duty'],
  [/^calls$/, 'calls'],
  [/^regions$/, 'regions'],
  [/^assistant$/, 'assistant'],
];

/** The hints that a read follows and a write gives, going by the route's first segment after `/operator`. */
export function hintsOf(route: RouteKey): Hint[] {
  const subject = route.replace('/operator/', '/').split('/')[1] ?? '';
  return hintsByPath.filter(([pattern]) => pattern.test(subject)).map(([, hint]) => hint);
}

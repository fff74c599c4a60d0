import { sql, type SQL } from 'drizzle-orm';
import { iso } from '@shared/rules/india-time';
import { audiences, type Hub } from '../realtime/hub';

export const isOnDutySql = (now: number): SQL => sql`coalesce(duty_ends_at > ${iso(now)}, false)`;

/** After a change to a mechanic's duty, posting or verification. */
export function tellOfMechanic(hub: Hub, mechanicId: string): void {
  hub.tell(mechanicId, { type: 'changed', topic: 'duty' });
  hub.tell(audiences.operators, { type: 'changed', topic: 'team' });
}

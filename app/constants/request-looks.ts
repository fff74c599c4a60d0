import type { Category } from '@shared/rules/request';
import type { Status } from '@shared/rules/status';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from './tokens';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const statusLooks: Readonly<Record<Status, Look>> = {
  requested: { icon: 'hourglass-top', tone: 'amber' },
  assigned: { icon: 'person', tone: 'purple' },
  en_route: { icon: 'near-me', tone: 'blue' },
  arrived: { icon: 'place', tone: 'orange' },
  in_progress: { icon: 'build', tone: 'orange' },
  completed: { icon: 'check', tone: 'green' },
  cancelled: { icon: 'close', tone: 'neutral' },
  expired: { icon: 'timer-off', tone: 'red' },
};

export const categoryIcons: Readonly<Record<Category, IconName>> = {
  flat_tyre: 'tire-repair',
  battery: 'battery-alert',
  engine: 'car-repair',
  other: 'handyman',
};

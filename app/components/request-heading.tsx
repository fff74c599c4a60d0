import type { ServiceRequest } from '@shared/api/requests';
import type { VehicleDetails } from '@shared/api/vehicles';
import { isOpen } from '@shared/rules/status';
import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { categoryIcons } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import { vehicleName } from '@/lib/vehicle';
import { CardHeading } from './card-parts';
import { PriorityBadge } from './priority-badge';
import { describeStatus, StatusBadge } from './status-badge';

interface RequestHeadingProps {
  request: Pick<ServiceRequest, 'category' | 'vehicle' | 'priority' | 'status' | 'outcome'>;
  /** In place of the status badge. Null leaves it out. */
  standing?: ReactNode;
}

/** An anonymised request has no plate. */
export const describeVehicle = (vehicle: VehicleDetails): string =>
  [vehicleName(vehicle), vehicle.regNo].filter(Boolean).join(' · ');

/** The top of every card about a request: what broke, on which vehicle, and how it stands. */
export function RequestHeading({ request, standing }: RequestHeadingProps): ReactNode {
  const say = useSay();
  const { category, vehicle, priority, status, outcome } = request;
  return (
    <CardHeading
      icon={categoryIcons[category]}
      tone={describeStatus(request).tone}
      title={say(categoryNames[category])}
      subtitle={describeVehicle(vehicle)}
    >
      {priority && isOpen(status) && <PriorityBadge />}
      {standing === undefined ? <StatusBadge status={status} outcome={outcome} /> : standing}
    </CardHeading>
  );
}

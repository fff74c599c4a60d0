import type { ServiceRequest } from '@shared/api/requests';
import type { VehicleDetails } from '@shared/api/vehicles';
import { isOpen } from '@shared/rules/status';
import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { categoryIcons } from '@/constants/request-looks';
import { useMoment } from '@/hooks/use-moment';
import { useSay } from '@/hooks/use-say';
import { vehicleName } from '@/lib/vehicle';
import { CardHeading, Fact } from './card-parts';
import { PriorityBadge } from './priority-badge';
import { describeStatus, StatusBadge } from './status-badge';
import { Card } from './ui/card';
import { Inline, Stack } from './ui/layout';
import { Text } from './ui/text';

interface RequestCardProps {
  request: ServiceRequest;
  /** Makes the whole card one button, so `children` must then hold none. */
  onPress?: () => void;
  selected?: boolean;
  children?: ReactNode;
}

/** An anonymised request has no plate. */
export const describeVehicle = (vehicle: VehicleDetails): string =>
  [vehicleName(vehicle), vehicle.regNo].filter(Boolean).join(' · ');

export function RequestCard({ request, onPress, selected, children }: RequestCardProps): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const { category, vehicle, address, priority, status, outcome } = request;
  return (
    <Card onPress={onPress} selected={selected}>
      <CardHeading
        icon={categoryIcons[category]}
        tone={describeStatus(request).tone}
        title={say(categoryNames[category])}
        subtitle={describeVehicle(vehicle)}
      >
        {priority && isOpen(status) && <PriorityBadge />}
        <StatusBadge status={status} outcome={outcome} />
      </CardHeading>
      <Stack gap="xs">
        {address ? <Fact icon="place" text={address} lines={2} /> : null}
        <Inline wrap justify="space-between">
          <Fact icon="schedule" text={moment(request.createdAt)} />
          <Text variant="caption" color="muted" bold>
            #{request.ref}
          </Text>
        </Inline>
      </Stack>
      {children}
    </Card>
  );
}

import type { ServiceRequest } from '@shared/api/requests';
import type { ReactNode } from 'react';
import { useMoment } from '@/hooks/use-moment';
import { Fact } from './card-parts';
import { RequestHeading } from './request-heading';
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

export function RequestCard({ request, onPress, selected, children }: RequestCardProps): ReactNode {
  const moment = useMoment();
  const { address } = request;
  return (
    <Card onPress={onPress} selected={selected}>
      <RequestHeading request={request} />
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

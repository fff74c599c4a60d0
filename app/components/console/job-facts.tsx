import type { RequestDetail } from '@shared/api/requests';
import { formatPhone } from '@shared/rules/phone';
import { isBeforeArrival } from '@shared/rules/status';
import type { ReactNode } from 'react';
import { CallButton } from '@/components/call-button';
import { Fact } from '@/components/card-parts';
import { RequestHeading } from '@/components/request-heading';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { WaitTime } from './wait-time';

export function JobFacts({ request }: { request: RequestDetail }): ReactNode {
  const { description, address, landmark, status, customer } = request;
  return (
    <>
      <Card>
        <RequestHeading request={request} />
        {description ? <Text selectable>{description}</Text> : null}
        <Stack gap="xs">
          {address ? <Fact icon="place" text={address} /> : null}
          {landmark ? <Fact icon="signpost" text={landmark} /> : null}
          {isBeforeArrival(status) && <WaitTime since={request.createdAt} />}
        </Stack>
      </Card>
      {customer && (
        <RowGroup>
          <Row
            icon="person"
            tone="blue"
            title={customer.name}
            subtitle={formatPhone(customer.phone)}
            trailing={<CallButton {...customer} />}
          />
        </RowGroup>
      )}
    </>
  );
}

import type { ServiceRequest } from '@shared/api/requests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CallButton } from '@/components/call-button';
import { Reference } from '@/components/tracking/reference';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { jobTexts as texts } from './texts';

export function CustomerCard({ job: { customer, ref } }: { job: ServiceRequest }): ReactNode {
  const say = useSay();
  if (!customer) return null;
  return (
    <Card style={styles.card}>
      <Row
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={say(texts.showsNumber)}
        trailing={<CallButton {...customer} />}
      />
      <Stack style={styles.reference}>
        <Reference code={ref} why={say(texts.referenceWhy)} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, gap: 0 },
  reference: { padding: space.md, paddingTop: 0 },
});

import type { ServiceRequest } from '@shared/api/requests';
import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { CallButton } from './call-button';
import { Avatar } from './ui/avatar';
import { Badge } from './ui/badge';
import { Card } from './ui/card';
import { Inline, Stack } from './ui/layout';
import { Text } from './ui/text';

const texts = phrases({
  verified: { en: 'Verified', mr: 'पडताळलेले', hi: 'सत्यापित' },
  rated: {
    en: '★ {rating} ({count} rated)',
    mr: '★ {rating} ({count} रेटिंग)',
    hi: '★ {rating} ({count} रेटिंग)',
  },
  unrated: { en: 'No ratings yet', mr: 'अजून रेटिंग नाही', hi: 'अभी कोई रेटिंग नहीं' },
  showsNumber: {
    en: 'Calling shows your number to the mechanic.',
    mr: 'कॉल केल्यावर मेकॅनिकला तुमचा नंबर दिसेल.',
    hi: 'कॉल करने पर मैकेनिक को आपका नंबर दिखेगा।',
  },
});

interface MechanicCardProps {
  mechanic: NonNullable<ServiceRequest['mechanic']>;
  children?: ReactNode;
}

export function MechanicCard({ mechanic, children }: MechanicCardProps): ReactNode {
  const say = useSay();
  const { name, verified, rating, ratingCount: count, phone } = mechanic;
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={name} size={48} />
        <Stack gap="xs" grow>
          <Text variant="cardTitle">{name}</Text>
          <Inline wrap>
            {verified && <Badge label={say(texts.verified)} tone="blue" icon="verified" />}
            <Text variant="caption" color="muted">
              {rating === null ? say(texts.unrated) : say(texts.rated, { rating: rating.toFixed(1), count })}
            </Text>
          </Inline>
        </Stack>
        {phone ? <CallButton name={name} phone={phone} /> : null}
      </Inline>
      {phone ? (
        <Text variant="caption" color="muted">
          {say(texts.showsNumber)}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

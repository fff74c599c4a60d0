import type { ServiceRequest } from '@shared/api/requests';
import { phrases } from '@shared/phrase';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { Card } from './ui/card';
import { FailureBanner } from './ui/failure-banner';
import { Icon } from './ui/icon';
import { Inline } from './ui/layout';
import { SubmitButton } from './ui/submit-button';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

const texts = phrases({
  ask: { en: 'How was the service?', mr: 'सेवा कशी वाटली?', hi: 'सेवा कैसी रही?' },
  stars: { en: '{count} out of 5 stars', mr: '5 पैकी {count} स्टार', hi: '5 में से {count} स्टार' },
  send: { en: 'Send rating', mr: 'रेटिंग पाठवा', hi: 'रेटिंग भेजें' },
  thanks: { en: 'Thank you for your rating', mr: 'रेटिंग दिल्याबद्दल धन्यवाद', hi: 'रेटिंग के लिए धन्यवाद' },
});

const STARS = [1, 2, 3, 4, 5];

function Star({ lit, size }: { lit: boolean; size: number }): ReactNode {
  return <Icon name={lit ? 'star' : 'star-border'} color={lit ? 'orange' : 'outline'} size={size} />;
}

export function Stars({ rating, size = 18 }: { rating: number; size?: number }): ReactNode {
  const say = useSay();
  return (
    <Inline gap="none" accessible role="img" aria-label={say(texts.stars, { count: rating })}>
      {STARS.map((star) => (
        <Star key={star} lit={star <= rating} size={size} />
      ))}
    </Inline>
  );
}

/** Asks for a completed job's rating and saves it. A rating is final, so a star's tap alone does not send it. */
export function RatingInput({ request }: { request: Pick<ServiceRequest, 'id' | 'rating'> }): ReactNode {
  const say = useSay();
  const [rating, setRating] = useState(0);
  const save = useAction(() =>
    api('POST /requests/:id/rating', { params: { id: request.id }, body: { rating } }),
  );

  return (
    <Card>
      <Text variant="cardTitle" center role="heading" aria-level={2}>
        {say(request.rating ? texts.thanks : texts.ask)}
      </Text>
      {request.rating ? (
        <Inline justify="center">
          <Stars rating={request.rating} size={28} />
        </Inline>
      ) : (
        <>
          <Inline role="radiogroup" aria-label={say(texts.ask)} gap="xs" justify="center">
            {STARS.map((count) => (
              <Touchable
                key={count}
                role="radio"
                aria-checked={count === rating}
                aria-label={say(texts.stars, { count })}
                onPress={() => setRating(count)}
                style={styles.star}
              >
                <Star lit={count <= rating} size={36} />
              </Touchable>
            ))}
          </Inline>
          <FailureBanner failure={save.error} />
          {rating > 0 && (
            <SubmitButton label={say(texts.send)} compact onPress={save.run} loading={save.pending} />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center', justifyContent: 'center' } });

import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { formatCoordinates, readCoordinates } from '@shared/rules/coordinates';
import type { Point } from '@shared/rules/geo';
import { tidy } from '@shared/rules/typed-text';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Inline, Stack } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import type { Destination } from './pin-store';
import { texts } from './texts';
import { roughly } from './use-nearby-regions';

interface PlaceSearchProps {
  near: Point | null;
  onChoose: (place: Destination) => void;
  /** A button at the field's side. */
  beside?: ReactNode;
}

const TYPING_PAUSE_MS = 250;
const SHOWN = 5;
const icons = { town: 'location-city', locality: 'place', street: 'signpost' } as const;

/** Finds a town, locality or street by name, or reads pasted coordinates, which works offline too. */
export function PlaceSearch({ near, onChoose, beside }: PlaceSearchProps): ReactNode {
  const say = useSay();
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState('');
  const pasted = readCoordinates(typed);
  const words = pasted || tidy(typed).length < 2 ? '' : tidy(typed);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(words), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [words]);

  const input = words && asked ? { query: { q: asked, ...roughly(near) } } : null;
  const { data, error, refresh } = useResource('GET /geo/search', input, { cached: false });
  const places = data?.items.slice(0, SHOWN) ?? [];

  function choose(point: Destination | undefined): void {
    if (!point) return;
    Keyboard.dismiss();
    setTyped('');
    onChoose(point);
  }

  const best = asked === words ? places[0] : undefined;
  return (
    <Stack gap="sm">
      <Inline>
        <Stack grow>
          <SearchField
            label={say(texts.search)}
            placeholder={say(texts.searchShort)}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => choose(pasted?.ok ? pasted.value : best)}
            error={pasted?.ok === false ? say(pasted.problem) : undefined}
          />
        </Stack>
        {beside}
      </Inline>
      {pasted?.ok && (
        <RowGroup>
          <Row
            icon="pin-drop"
            title={say(texts.goToCoordinates)}
            subtitle={formatCoordinates(pasted.value)}
            onPress={() => choose(pasted.value)}
          />
        </RowGroup>
      )}
      {places.length > 0 && (
        <RowGroup>
          {places.map((place, index) => (
            <Row
              key={index}
              icon={icons[place.kind]}
              tone={place.covered ? 'green' : 'neutral'}
              title={place.name}
              subtitle={[place.area, !place.covered && say(texts.notCovered)].filter(Boolean).join(' · ')}
              onPress={() => choose(place)}
            />
          ))}
        </RowGroup>
      )}
      {words !== '' && places.length === 0 && !error && (
        <Text role="status" color="muted">
          {say(data && asked === words ? texts.noPlaces : texts.searching)}
        </Text>
      )}
      <FailureBanner failure={error} onRetry={refresh} />
    </Stack>
  );
}

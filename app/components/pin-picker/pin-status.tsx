import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useSay } from '@/hooks/use-say';
import { commonTexts } from '@/lib/common.texts';
import { formatDistance } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { texts } from './texts';
import type { PinDraft } from './use-pin-draft';

/** What became of asking for the device's position. */
export function DeviceStatus({ draft: { device, point, refused, roughM } }: { draft: PinDraft }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  if (device === 'locating') return <Banner icon="my-location" title={say(texts.locating)} />;
  if (roughM !== null) {
    const message = say(texts.rough, { distance: formatDistance(language, roughM) });
    return <Banner tone="amber" title={say(texts.checkPin)} message={message} />;
  }
  const isNeeded = refused && !point;
  if (device === 'idle' && !isNeeded) return point ? null : <Banner message={say(texts.setByHand)} />;
  return (
    <Banner
      tone={isNeeded ? 'red' : 'amber'}
      icon="location-off"
      title={say(isNeeded || device === 'idle' ? texts.noPin : texts[device])}
      message={say(texts.setByHand)}
    />
  );
}

/** Whether a mechanic can come to the pin. */
export function Verdict({ draft }: { draft: PinDraft }): ReactNode {
  const { verdict, lookup, refused, isTownCentre, recheck } = draft;
  const say = useSay();
  const language = useLanguage();
  const hint = say(isTownCentre ? texts.townCentre : texts.dragHint);
  switch (verdict) {
    case 'unset':
      return null;
    case 'checking':
      return <Banner tone="neutral" icon="more-horiz" title={say(texts.checking)} message={hint} />;
    case 'covered':
      return (
        <Banner
          tone={isTownCentre ? 'amber' : 'green'}
          title={say(texts.covered, { region: lookup?.regionName ?? '' })}
          message={hint}
        />
      );
    case 'unknown': {
      const retry = { label: say(commonTexts.retry), onPress: recheck };
      return (
        <Banner tone="amber" title={say(texts.unknown)} message={say(texts.typeAddress)} action={retry} />
      );
    }
    case 'outside': {
      const nearest = lookup?.nearest ?? undefined;
      const metres = nearest?.distanceM ?? 0;
      const step = metres > 10_000 ? 1000 : 10;
      const distance = formatDistance(language, Math.ceil(metres / step) * step);
      return (
        <Banner
          tone={refused ? 'red' : 'amber'}
          icon="wrong-location"
          title={say(texts.outside)}
          message={nearest && say(texts.nearest, { region: nearest.name, distance })}
        />
      );
    }
  }
}

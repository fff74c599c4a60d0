import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { categoryIcons } from '@/constants/request-looks';
import { useMoment } from '@/hooks/use-moment';
import { useRequest } from '@/hooks/use-request';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { callTexts as texts } from './calls.texts';

const RECENT_REQUESTS = 3;

interface RequestLinkPickerProps {
  /** A request to offer even if it is not among the latest. */
  suggestedId: string | undefined;
  value: string | undefined;
  onChange: (requestId: string | undefined) => void;
}

export function RequestLinkPicker({ suggestedId, value, onChange }: RequestLinkPickerProps): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const suggested = useRequest(suggestedId).data;
  const recent = usePagedResource('GET /requests').items.filter(({ id }) => id !== suggested?.id);
  const offered = [...(suggested ? [suggested] : []), ...recent].slice(0, RECENT_REQUESTS);
  if (offered.length === 0) return null;
  return (
    <Section title={say(texts.about)}>
      {offered.map(({ id, ref, category, createdAt }) => (
        <OptionRow
          key={id}
          multiple
          icon={categoryIcons[category]}
          title={`${say(categoryNames[category])} · #${ref}`}
          subtitle={moment(createdAt)}
          selected={id === value}
          onPress={() => onChange(id === value ? undefined : id)}
        />
      ))}
    </Section>
  );
}

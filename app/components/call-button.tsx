import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { dial } from '@/lib/dial';
import { IconButton } from './ui/icon-button';

const texts = phrases({ call: { en: 'Call {name}', mr: '{name} यांना कॉल करा', hi: '{name} को कॉल करें' } });

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const say = useSay();
  return (
    <IconButton icon="call" tone="green" label={say(texts.call, { name })} onPress={() => dial(phone)} />
  );
}

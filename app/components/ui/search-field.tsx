import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

const texts = phrases({ clear: { en: 'Clear', mr: 'पुसा', hi: 'मिटाएँ' } });

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const say = useSay();
  const clear = <IconButton icon="close" label={say(texts.clear)} onPress={() => props.onChangeText('')} />;
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" color="muted" />}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}

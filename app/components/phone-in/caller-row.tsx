import type { Caller } from '@shared/api/dispatch';
import { formatPhone } from '@shared/rules/phone';
import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Row, RowGroup } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useSay } from '@/hooks/use-say';
import { navigate } from '@/lib/navigation';
import { CallerSearch } from './caller-search';
import { phoneInTexts as texts } from './phone-in.texts';

/** Who rang. They are changed in a sheet, so that the rest of the form is kept. */
export function CallerRow({
  caller,
  onChange,
}: {
  caller: Caller;
  onChange: (caller: Caller) => void;
}): ReactNode {
  const say = useSay();
  const [isChanging, setChanging] = useState(false);
  const close = (): void => setChanging(false);
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={caller.name} />}
          title={caller.name}
          subtitle={formatPhone(caller.phone)}
          trailing={<IconButton icon="edit" label={say(texts.change)} onPress={() => setChanging(true)} />}
        />
      </RowGroup>
      {isChanging && (
        <CallerSearch
          onFound={(found) => {
            close();
            onChange(found);
          }}
          onViewRequest={(requestId) => {
            close();
            navigate('dispatch', { requestId });
          }}
          frame={(parts) => <Sheet visible title={say(texts.change)} onClose={close} {...parts} />}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import type { Point } from '@shared/rules/geo';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { editorTexts } from './texts';
import type { OutlineDraft } from './use-outline';

interface OutlineToolsProps {
  draft: OutlineDraft;
  /** A place that was searched for. It lets an outline be drawn without a pointer. */
  found: Point | undefined;
}

export function OutlineTools({ draft, found }: OutlineToolsProps): ReactNode {
  const say = useSay();
  const tool = { compact: true, variant: 'secondary' } as const;
  return (
    <>
      <Text color="muted">{say(editorTexts.howTo)}</Text>
      <Inline wrap>
        <Button
          {...tool}
          icon="undo"
          label={say(editorTexts.undo)}
          disabled={!draft.changed}
          onPress={draft.undo}
        />
        <Button
          {...tool}
          icon="remove-circle-outline"
          label={say(editorTexts.remove)}
          disabled={draft.selected === undefined}
          onPress={draft.removeSelected}
        />
        <Button
          {...tool}
          icon="refresh"
          label={say(editorTexts.startAgain)}
          disabled={draft.outline.length === 0}
          onPress={draft.clear}
        />
        {found && (
          <Button
            {...tool}
            icon="add-location-alt"
            label={say(editorTexts.addHere)}
            onPress={() => draft.add(found)}
          />
        )}
      </Inline>
    </>
  );
}

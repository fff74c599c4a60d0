import { useMemo, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { BoundaryPreview } from '@shared/api/coverage';
import { checkRegionName } from '@shared/rules/region';
import type { MapArea } from '@/components/map/map-types';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Inline, Section, Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { navigate } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { MapBeside } from './map-beside';
import { areaOf, frameOf } from './on-map';
import { formatArea } from './region-card';
import { importTexts, texts } from './texts';

export interface BoundaryFile {
  name: string;
  text: string;
  preview: BoundaryPreview;
}

/** Above this, the file is most likely a better outline of the same city, and not a zone within it. */
const SAME_CITY_LIKENESS = 0.3;

function Facts({ preview }: { preview: BoundaryPreview }): ReactNode {
  const say = useSay();
  const least = { shapes: 2, parts: 2, holes: 1, localities: 1, waiting: 1 } as const;
  const shown = (Object.keys(least) as (keyof typeof least)[]).filter((fact) => preview[fact] >= least[fact]);
  return (
    <Inline wrap gap="xs">
      <Badge tone="orange" label={formatArea(say, preview.areaKm2)} />
      {shown.map((fact) => (
        <Badge
          key={fact}
          tone={fact === 'waiting' ? 'green' : 'neutral'}
          label={say(importTexts[fact], { count: preview[fact] })}
        />
      ))}
    </Inline>
  );
}

/** Shows what a file holds, and adds it or puts it in place of a region that it overlaps. */
export function ImportPreview({ file, children }: { file: BoundaryFile; children: ReactNode }): ReactNode {
  const say = useSay();
  const { preview, text: polygon } = file;
  const { overlaps } = preview;
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '' } });
  const [replaced, setReplaced] = useState(overlaps.find(({ likeness }) => likeness > SAME_CITY_LIKENESS));
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const areas = useMemo(
    (): MapArea[] => [
      ...overlaps.map(areaOf),
      { id: 'file', kind: 'draft', polygons: preview.polygon.coordinates },
    ],
    [overlaps, preview],
  );

  const save = useAction(async (name: string) => {
    if (replaced) {
      await api('PATCH /operator/regions/:id', {
        params: { id: replaced.id },
        body: { polygon },
        slow: true,
      });
      toast(say(importTexts.replaced, { name: replaced.name }));
    } else {
      const added = await api('POST /operator/regions', { body: { name, polygon }, slow: true });
      toast(say(texts.added, { name: added.name }));
    }
    allowLeaving();
    navigate('regions');
  });
  const submit = replaced ? () => save.run(replaced.name) : handleSubmit(({ name }) => save.run(name));

  return (
    <MapBeside
      title={say(texts.importFile)}
      map={{ accessibilityLabel: say(importTexts.map), frame: frameOf(areas.slice(-1)), areas }}
      above={<Text variant="cardTitle">{file.name}</Text>}
      footer={
        <>
          <FailureBanner failure={save.error} fields={['name']} />
          <SubmitButton
            label={say(replaced ? importTexts.replaceOutline : texts.add)}
            loading={save.pending}
            onPress={submit}
          />
        </>
      }
    >
      <Facts preview={preview} />
      {replaced && replaced.leftOut.length > 0 && (
        <Banner
          tone="amber"
          message={say(importTexts.leftOut, { name: replaced.name, places: replaced.leftOut.join(', ') })}
        />
      )}
      {overlaps.length > 0 && (
        <Section title={say(importTexts.overlaps)}>
          <Stack gap="sm" role="radiogroup" aria-label={say(importTexts.overlaps)}>
            {overlaps.map((region) => (
              <OptionRow
                key={region.id}
                title={say(importTexts.replace, { name: region.name })}
                subtitle={say(importTexts.replaceHint, { percent: Math.round(region.share * 100) })}
                selected={region === replaced}
                onPress={() => setReplaced(region)}
              />
            ))}
            <OptionRow
              title={say(importTexts.addNew)}
              subtitle={say(importTexts.addNewHint)}
              selected={!replaced}
              onPress={() => setReplaced(undefined)}
            />
          </Stack>
        </Section>
      )}
      {!replaced && (
        <FormField
          control={control}
          name="name"
          rule={checkRegionName}
          label={say(texts.name)}
          failure={save.error}
        />
      )}
      {children}
    </MapBeside>
  );
}

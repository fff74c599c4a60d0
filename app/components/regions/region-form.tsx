import { useMemo, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ManagedRegion } from '@shared/api/coverage';
import type { Point } from '@shared/rules/geo';
import { checkRegionName } from '@shared/rules/region';
import type { MapArea, MapMarker } from '@/components/map/map-types';
import { PlaceSearch } from '@/components/pin-picker/place-search';
import { useNearbyRegions } from '@/components/pin-picker/use-nearby-regions';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { commonTexts } from '@/lib/common.texts';
import { navigate } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { MapBeside } from './map-beside';
import { areaOf, cityAround, frameOf } from './on-map';
import { closedRings, cornersOf } from './outline-edits';
import { OutlineTools } from './outline-tools';
import { editorTexts, texts } from './texts';
import { useOutline } from './use-outline';

/** Draws a new region, or renames and reshapes one. */
export function RegionForm({ region }: { region?: ManagedRegion }): ReactNode {
  const say = useSay();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: region?.name ?? '' } });
  const draft = useOutline(region?.polygon.coordinates ?? []);
  const [isDrawing, setDrawing] = useState(!region);
  const [found, setFound] = useState<Point>();
  const allowLeaving = useLeaveGuard(formState.isDirty || draft.changed);
  const corners = cornersOf(draft.outline);
  const neighbours = useNearbyRegions(found ?? region?.centre ?? null);
  const areas = useMemo(
    (): MapArea[] => [
      ...neighbours.filter(({ id }) => id !== region?.id).map(areaOf),
      { id: 'draft', kind: 'draft', polygons: closedRings(draft.outline) },
    ],
    [neighbours, region?.id, draft.outline],
  );

  const save = useAction(async ({ name }: { name: string }) => {
    if (corners.length < 3) return;
    const polygon = { type: 'MultiPolygon', coordinates: closedRings(draft.outline) };
    if (region) {
      const body = { name, ...(draft.changed && { polygon }) };
      await api('PATCH /operator/regions/:id', { params: { id: region.id }, body });
      toast(say(commonTexts.saved));
    } else {
      const added = await api('POST /operator/regions', { body: { name, polygon } });
      toast(say(texts.added, { name: added.name }));
    }
    allowLeaving();
    navigate('regions');
  });

  const handles = corners.map((point, corner): MapMarker => ({
    id: String(corner),
    kind: 'vertex',
    point,
    label: say(editorTexts.corner, { number: corner + 1 }),
    selected: corner === draft.selected,
    onPress: () => draft.select(corner),
    onMove: (to) => draft.move(corner, to),
  }));
  const tooFew =
    formState.isSubmitted && corners.length < 3 ? { message: say(editorTexts.tooFew) } : undefined;

  return (
    <MapBeside
      title={say(region ? editorTexts.title : texts.draw)}
      mapShare={0.42}
      map={{
        accessibilityLabel: say(editorTexts.map),
        frame: found ? cityAround(found) : frameOf(region ? [areaOf(region)] : []),
        frameKey: `${found?.lat} ${found?.lng}`,
        areas,
        ...(isDrawing && { markers: handles, onPress: draft.add }),
      }}
      above={
        <>
          <FormField
            control={control}
            name="name"
            rule={checkRegionName}
            label={say(texts.name)}
            failure={save.error}
          />
          {isDrawing && (
            <PlaceSearch near={region?.centre ?? null} onChoose={({ lat, lng }) => setFound({ lat, lng })} />
          )}
        </>
      }
      footer={
        <>
          <FailureBanner failure={tooFew ?? save.error} fields={['name']} />
          <SubmitButton
            label={say(region ? commonTexts.save : texts.add)}
            loading={save.pending}
            onPress={handleSubmit(save.run)}
          />
        </>
      }
    >
      {isDrawing && region?.simplified && <Banner tone="amber" message={say(editorTexts.losesDetail)} />}
      {isDrawing ? (
        <OutlineTools draft={draft} found={found} />
      ) : (
        <>
          <Button
            compact
            variant="secondary"
            icon="polyline"
            label={say(editorTexts.editOutline)}
            onPress={() => setDrawing(true)}
          />
          {region?.approximate && <Banner message={say(editorTexts.approximate)} />}
        </>
      )}
    </MapBeside>
  );
}

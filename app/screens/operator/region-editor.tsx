import type { ReactNode } from 'react';
import { NotLoaded } from '@/components/loaded';
import { RegionForm } from '@/components/regions/region-form';
import { editorTexts } from '@/components/regions/texts';
import { Screen } from '@/components/ui/screen';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import type { ScreenProps } from '@/lib/navigation';

export default function RegionEditor({ route }: ScreenProps<'region-editor'>): ReactNode {
  const say = useSay();
  const id = route.params?.regionId;
  const region = useResource('GET /operator/regions/:id', id ? { params: { id } } : null);
  if (!id || region.data) return <RegionForm key={id} region={region.data} />;
  return (
    <Screen title={say(editorTexts.title)}>
      <NotLoaded resource={region} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { RegionForm } from '@/components/regions/region-form';
import { editorTexts } from '@/components/regions/texts';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import type { ScreenProps } from '@/lib/navigation';

export default function RegionEditor({ route }: ScreenProps<'region-editor'>): ReactNode {
  const say = useSay();
  const id = route.params?.regionId;
  const { data, error, refresh } = useResource('GET /operator/regions/:id', id ? { params: { id } } : null);
  if (!id || data) return <RegionForm key={id} region={data} />;
  return (
    <Screen title={say(editorTexts.title)}>
      {error ? <ErrorState failure={error} onRetry={refresh} /> : <LoadingState />}
    </Screen>
  );
}

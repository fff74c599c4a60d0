import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactNode } from 'react';
import { boundaryTooLarge, MAX_BOUNDARY_BYTES } from '@shared/rules/region';
import { ImportPreview, type BoundaryFile } from '@/components/regions/import-preview';
import { importTexts, texts } from '@/components/regions/texts';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api, ApiError } from '@/lib/api';
import { readTextFile } from '@/lib/read-text-file';

export default function RegionImport(): ReactNode {
  const say = useSay();
  const [file, setFile] = useState<BoundaryFile>();
  const choose = useAction(async () => {
    // Any type is offered, because phones know no media type for .geojson.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return;
    setFile(undefined);
    if ((asset.size ?? 0) > MAX_BOUNDARY_BYTES)
      throw new ApiError({ code: 'too_large', message: say(boundaryTooLarge) });
    const text = await readTextFile(asset);
    const preview = await api('POST /operator/regions/preview', { body: { polygon: text }, slow: true });
    setFile({ name: asset.name, text, preview });
  });
  const button = { icon: 'upload-file', loading: choose.pending, onPress: choose.run } as const;

  if (file) {
    return (
      <ImportPreview file={file}>
        <Button {...button} compact variant="plain" label={say(importTexts.chooseAnother)} />
      </ImportPreview>
    );
  }
  return (
    <Screen title={say(texts.importFile)} footer={<Button {...button} label={say(importTexts.choose)} />}>
      <FailureBanner failure={choose.error} />
      <EmptyState
        icon="map"
        tone="orange"
        title={say(importTexts.intro)}
        message={say(importTexts.formats)}
      />
    </Screen>
  );
}

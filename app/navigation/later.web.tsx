import { phrases } from '@shared/phrase';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { useSay } from '@/hooks/use-say';
import type { LaterName, laterScreens } from './later-screens';

const texts = phrases({
  failed: {
    en: 'Check your connection and try again.',
    mr: 'इंटरनेट तपासून पुन्हा प्रयत्न करा.',
    hi: 'इंटरनेट जाँचकर फिर कोशिश करें।',
  },
});

const useDownload = create<{ screens?: typeof laterScreens; failed?: boolean }>(() => ({}));

export function fetchLaterScreens(): void {
  useDownload.setState({ failed: false });
  import('./later-screens').then(
    (module) => useDownload.setState({ screens: module.laterScreens }),
    () => useDownload.setState({ failed: true }),
  );
}

function Waiting(): ReactNode {
  const say = useSay();
  const failed = useDownload((download) => download.failed);
  useEffect(fetchLaterScreens, []);
  return (
    <Screen title="">
      {failed ? (
        <ErrorState failure={{ message: say(texts.failed) }} onRetry={fetchLaterScreens} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const standIns = new Map<LaterName, ComponentType>();

/** Stands in for a screen until its code arrives. Unlike `React.lazy`, it can try a failed download again. */
export function later(name: LaterName): ComponentType {
  function Later(props: object): ReactNode {
    const Loaded = useDownload((download) => download.screens?.[name]) as ComponentType | undefined;
    if (Loaded) return <Loaded {...props} />;
    return name === 'mechanic-runtime' ? null : <Waiting />;
  }
  const standIn = standIns.get(name) ?? Later;
  standIns.set(name, standIn);
  return standIn;
}

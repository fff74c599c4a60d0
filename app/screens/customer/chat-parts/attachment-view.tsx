import type { Attachment } from '@shared/api/assistant';
import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { radius } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { useOnline } from '@/lib/online';
import { serverAddress } from '@/lib/server-address';
import { useSession } from '@/lib/session';
import { chatTexts as texts } from './chat.texts';

/** A sent picture, or a label in its place for a PDF and for a picture that cannot be fetched. */
export function AttachmentView({ path, type, mediaType }: Attachment): ReactNode {
  const say = useSay();
  const { tints } = useTheme();
  const token = useSession(({ credentials }) => credentials?.accessToken);
  const source = useMemo(
    () => ({
      uri: `${serverAddress()}${path}`,
      cacheKey: path,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [path, token],
  );
  // A new token or a returning network is worth another try.
  const attempt = `${token} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  const label = say(type === 'photo' ? texts.photo : texts.yourReport);
  if (mediaType === 'application/pdf') return <Badge tone="purple" icon="picture-as-pdf" label={label} />;
  if (failedAttempt === attempt) return <Badge icon="broken-image" label={label} />;
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={label}
      // A copy on disk would outlast sign-out and deletion.
      cachePolicy="memory"
      onError={() => setFailedAttempt(attempt)}
      style={[styles.picture, { backgroundColor: tints.neutral }]}
    />
  );
}

const styles = StyleSheet.create({ picture: { width: 200, height: 150, borderRadius: radius.row } });

import type { Exchange } from '@shared/api/assistant';
import { useRef, useState } from 'react';
import { useAction, type Action } from '@/hooks/use-action';
import { api, newIdempotencyKey } from '@/lib/api';
import { toPart } from '@/lib/attachments/local-file';
import type { PickedFile } from '@/lib/attachments/pick';

export interface Sending extends Action<[text: string, file: PickedFile | undefined]> {
  /** While a file is on its way: the share sent, from 0 to 1. */
  uploaded: number | undefined;
}

/** Sends a message. Sending it again after a failure neither uploads its file twice nor counts twice. */
export function useSending(threadId: string | undefined, onSent: (exchange: Exchange) => void): Sending {
  const [uploaded, setUploaded] = useState<number>();
  const lastUpload = useRef<{ file: PickedFile; path: string }>(undefined);
  const lastAttempt = useRef<{ content: string; key: string }>(undefined);

  async function upload(file: PickedFile): Promise<string> {
    if (lastUpload.current?.file === file) return lastUpload.current.path;
    const body = new FormData();
    body.append('file', await toPart(file));
    setUploaded(0);
    const { path } = await api('POST /assistant/attachments', {
      query: { type: file.type },
      body,
      onProgress: (share) => setUploaded((before) => (before === undefined ? before : share)),
    }).finally(() => setUploaded(undefined));
    lastUpload.current = { file, path };
    return path;
  }

  const action = useAction(async (text: string, file: PickedFile | undefined) => {
    const body = { threadId, text, attachmentPaths: file ? [await upload(file)] : [] };
    const content = JSON.stringify(body);
    if (lastAttempt.current?.content !== content) lastAttempt.current = { content, key: newIdempotencyKey() };
    onSent(await api('POST /assistant/messages', { body, idempotencyKey: lastAttempt.current.key }));
    lastAttempt.current = undefined;
  });
  return { ...action, uploaded };
}

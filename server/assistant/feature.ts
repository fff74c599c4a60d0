import type { assistantRoutes } from '@shared/api/assistant';
import { HOUR_MS } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';
import type { Hub } from '../realtime/hub';
import { downloadAttachment, dropUnsentUploads } from './attachments';
import { chatCompletionsModel } from './model';
import { sendMessage } from './send-message';
import { listMessages, listThreads, ownThread } from './threads';
import { createUploader } from './uploads';

export function assistantFeature(core: Core & { hub: Hub }): Handlers<typeof assistantRoutes> {
  const { db, config, chores, hub } = core;
  const model = config.assistant && chatCompletionsModel(config.assistant);
  const acceptUpload = createUploader(core);
  chores.every('drop unsent uploads', HOUR_MS, () => dropUnsentUploads(core));
  return {
    async 'POST /assistant/messages'({ caller, body, idempotencyKey, language }) {
      const exchange = await sendMessage(core, model, { userId: caller.id, body, idempotencyKey, language });
      hub.tell(caller.id, { type: 'changed', topic: 'assistant' });
      return exchange;
    },
    'GET /assistant/threads': ({ caller, query }) => listThreads(db, caller.id, query),
    'GET /assistant/threads/:id/messages': async ({ caller, params, query }) =>
      listMessages(db, (await ownThread(db, caller.id, params.id)).id, query),
    'POST /assistant/attachments': ({ caller, query, upload }) =>
      acceptUpload(caller.id, { bytes: upload.bytes, type: query.type }),
    'GET /assistant/attachments/:id': ({ caller, params }) => downloadAttachment(db, caller.id, params.id),
  };
}

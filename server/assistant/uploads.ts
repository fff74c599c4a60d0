import type { Attachment } from '@shared/api/assistant';
import { DAY_MS, MINUTE_MS } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { invalid, unavailable } from '../core/errors';
import { offload } from '../core/offload';
import { createRateLimit } from '../core/rate-limit';
import { storeAttachment } from './attachments';
import type { Outcome } from './read-upload.worker';
import type { Upload } from './reports/read-upload';
import { texts } from './texts';

const UPLOADS_PER_DAY = 40;
/** Each waiting file holds up to 10 MB of memory. */
const MOST_WAITING = 16;

/** Gives the function that checks, reads and stores an upload. */
export function createUploader(core: Core): (userId: string, upload: Upload) => Promise<Attachment> {
  const reader = offload<Upload, Outcome>('assistant/read-upload.worker', {
    timeoutMs: MINUTE_MS,
    processes: 2,
  });
  core.onClose(reader.close);
  const allowance = createRateLimit(core, {
    name: 'uploads',
    uses: UPLOADS_PER_DAY,
    perMs: DAY_MS,
    refusal: texts.tooManyUploads,
  });
  let waiting = 0;

  async function read(upload: Upload): Promise<Outcome> {
    if (waiting >= MOST_WAITING) throw unavailable();
    waiting++;
    try {
      return await reader.run(upload);
    } catch (error) {
      if (error instanceof Error && error.name === 'AbortError') return { problem: texts.tooSlow };
      throw error;
    } finally {
      waiting--;
    }
  }

  return async (userId, upload) => {
    await allowance.spend(userId);
    const outcome = await read(upload);
    if ('problem' in outcome) throw invalid(outcome.problem, 'file');
    const type = outcome.mediaType === 'application/pdf' ? 'report' : upload.type;
    return storeAttachment(core, { ...outcome, userId, type });
  };
}

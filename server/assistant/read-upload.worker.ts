import type { Phrase } from '@shared/phrase';
import { UnreadableFile } from './reports/limits';
import { readUpload, type Reading, type Upload } from './reports/read-upload';

export type Outcome = Reading | { problem: Phrase };

// Tesseract's thread would keep this process alive after a server that was killed.
process.on('disconnect', () => process.exit());

export default async function read(upload: Upload): Promise<Outcome> {
  try {
    return await readUpload(upload);
  } catch (error) {
    if (error instanceof UnreadableFile) return { problem: error.problem };
    throw error;
  }
}

import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { Attachment } from '@shared/api/assistant';
import { PHOTO_LONG_EDGE, type AttachmentType } from '@shared/rules/assistant';
import { MAX_PIXELS, refusals, UnreadableFile } from './limits';
import { readPdf } from './read-pdf';
import { readPicture } from './read-picture';

const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** Small print needs more pixels than a photo of a fault. */
const REPORT_LONG_EDGE = 2400;

export interface Upload {
  bytes: Uint8Array;
  type: AttachmentType;
}

export interface Reading {
  /** What is stored: a PDF as it came, a picture upright and without its metadata. */
  content: Uint8Array;
  mediaType: Attachment['mediaType'];
  codes: string[];
}

async function redraw(bytes: Uint8Array, edge: number): Promise<Buffer> {
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error', autoOrient: true })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (error) {
    throw new UnreadableFile(/pixel limit/.test(String(error)) ? refusals.tooManyPixels : refusals.damaged);
  }
}

/** Judges a file by its content, never by its name, and reads the trouble codes in it. */
export async function readUpload({ bytes, type }: Upload): Promise<Reading> {
  const mediaType = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (mediaType === 'application/pdf') return { content: bytes, mediaType, codes: await readPdf(bytes) };
  if (!PICTURE_TYPES.includes(mediaType)) {
    throw new UnreadableFile(type === 'photo' ? refusals.notPhoto : refusals.notReport);
  }
  const content = await redraw(bytes, type === 'photo' ? PHOTO_LONG_EDGE : REPORT_LONG_EDGE);
  return { content, mediaType: 'image/jpeg', codes: await readPicture(sharp(content)) };
}

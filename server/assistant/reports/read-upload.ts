import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import type { Attachment } from '@shared/api/assistant';
import { PHOTO_LONG_EDGE, type AttachmentType } from '@shared/rules/assistant';
import { MAX_PIXELS, refusals, UnreadableFile } from './limits';
import { readPdf } from './read-pdf';
import { readPicture } from './read-picture';

const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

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

async function redraw(picture: Sharp): Promise<Buffer> {
  try {
    return await picture
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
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
  const open = (): Sharp => sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error', autoOrient: true });
  return { content: await redraw(open()), mediaType: 'image/jpeg', codes: await readPicture(open()) };
}

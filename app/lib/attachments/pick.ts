import { phrases, type Phrase } from '@shared/phrase';
import {
  MAX_UPLOAD_BYTES,
  PHOTO_LONG_EDGE,
  uploadProblems,
  type AttachmentType,
} from '@shared/rules/assistant';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ApiError } from '../api-error';
import { useLanguage } from '../language';
import { sizeOf, type LocalFile } from './local-file';

const problems = phrases({
  noCamera: {
    en: 'The camera is not allowed. Allow it in your phone’s settings, or choose a photo from the gallery.',
    mr: 'कॅमेऱ्याला परवानगी नाही. फोनच्या सेटिंग्जमध्ये परवानगी द्या किंवा गॅलरीतून फोटो निवडा.',
    hi: 'कैमरे की अनुमति नहीं है। फ़ोन की सेटिंग में अनुमति दें या गैलरी से फ़ोटो चुनें।',
  },
  unreadable: {
    en: 'That file could not be opened. Choose another, or take a screenshot of it.',
    mr: 'ती फाइल उघडता आली नाही. दुसरी निवडा किंवा तिचा स्क्रीनशॉट घ्या.',
    hi: 'वह फ़ाइल नहीं खुल सकी। दूसरी चुनें या उसका स्क्रीनशॉट लें।',
  },
});

export type Source = 'camera' | 'gallery' | 'report';

export interface PickedFile extends LocalFile {
  type: AttachmentType;
}

const refusal = (problem: Phrase): ApiError =>
  new ApiError({ code: 'invalid', message: problem[useLanguage.getState()] });

/** Saving it afresh also turns it upright, drops its EXIF data and makes a JPEG of a HEIC. */
async function shrink(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // A picker's own width and height may be from before the EXIF rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  if (Math.max(width, height) > PHOTO_LONG_EDGE) {
    context.resize(width >= height ? { width: PHOTO_LONG_EDGE } : { height: PHOTO_LONG_EDGE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  image.release();
  context.release();
  return { uri: saved.uri, name: 'photo.jpg', mediaType: 'image/jpeg' };
}

async function pickPhoto(source: 'camera' | 'gallery'): Promise<PickedFile | undefined> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw refusal(problems.noCamera);
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const photo = (await launch({ mediaTypes: ['images'] })).assets?.[0];
  return photo && { ...(await shrink(photo.uri)), type: 'photo' };
}

async function pickReport(): Promise<PickedFile | undefined> {
  const report = (await getDocumentAsync({ type: ['application/pdf', 'image/*'], base64: false }))
    .assets?.[0];
  if (!report) return undefined;
  const { uri, name, mimeType = 'application/pdf' } = report;
  if ((await sizeOf(uri)) > MAX_UPLOAD_BYTES) throw refusal(uploadProblems.tooLarge);
  const file = mimeType.startsWith('image/') ? await shrink(uri) : { uri, mediaType: 'application/pdf' };
  return { ...file, name, type: 'report' };
}

/** A file that is ready to upload, or undefined when the user backs out. */
export async function pickFile(source: Source): Promise<PickedFile | undefined> {
  try {
    return await (source === 'report' ? pickReport() : pickPhoto(source));
  } catch (error) {
    throw error instanceof ApiError ? error : refusal(problems.unreadable);
  }
}

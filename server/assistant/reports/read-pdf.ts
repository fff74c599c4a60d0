import sharp, { type Sharp } from 'sharp';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { findCodes } from '../guide/find-codes';
import { MAX_PAGES, MAX_PIXELS, MAX_SCANS, refusals, UnreadableFile } from './limits';
import { readPicture } from './read-picture';

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

// Node 20 lacks this, and without it PDF.js drops, in silence, all that a page draws after its first font.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(this: ArrayBuffer, length: number) {
      return this.slice(0, length);
    },
  });
}

/** A page with no code and less text than this, such as a scanner's stamp, may be a scan. */
const TEXT_OF_A_SCAN = 300;
/** Anything smaller is a logo. */
const PIXELS_OF_A_SCAN = 200_000;

const IMAGE_SIDES = /\/(?:Width|Height)\s(\d{1,9})[^>]{0,200}?\/(?:Width|Height)\s(\d{1,9})/g;

interface PdfImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/** PDF.js gives RGBA, RGB or, for the black-and-white scans of office copiers, eight pixels to a byte. */
function toPicture({ width, height, data }: PdfImage): Sharp {
  const channels = data.length / (width * height);
  if (channels === 3 || channels === 4) return sharp(data, { raw: { width, height, channels } });
  const rowBytes = Math.ceil(width / 8);
  const grey = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      grey[y * width + x] = (data[y * rowBytes + (x >> 3)] ?? 0) & (0x80 >> (x & 7)) ? 255 : 0;
    }
  }
  return sharp(grey, { raw: { width, height, channels: 1 } });
}

/** unpdf's own `extractImages` drops black-and-white scans. */
async function scansOn(pdf: Pdf, pageNumber: number): Promise<PdfImage[]> {
  const { OPS } = await getResolvedPDFJS();
  const page = await pdf.getPage(pageNumber);
  const { fnArray, argsArray } = await page.getOperatorList();
  const names = fnArray.flatMap((operation, index): string[] => {
    if (operation === OPS.paintImageXObject) return [argsArray[index][0]];
    return operation === OPS.paintImageMaskXObject ? [argsArray[index][0].data] : [];
  });
  const images = await Promise.all(
    [...new Set(names)].map(
      (name) =>
        new Promise<PdfImage | null>((resolve) =>
          (name.startsWith('g_') ? page.commonObjs : page.objs).get(name, resolve),
        ),
    ),
  );
  return images.filter(
    (image): image is PdfImage => !!image && image.width * image.height >= PIXELS_OF_A_SCAN,
  );
}

async function takeApart(pdf: Pdf): Promise<{ codes: string[]; scans: PdfImage[] }> {
  if (pdf.numPages > MAX_PAGES) throw new UnreadableFile(refusals.tooManyPages);
  const pages = (await extractText(pdf)).text.map((text, index) => ({
    text,
    number: index + 1,
    codes: findCodes(text),
  }));
  const codes = pages.flatMap((page) => page.codes);
  const scans: PdfImage[] = [];
  const looksScanned = ({ text, codes }: (typeof pages)[number]): boolean =>
    codes.length === 0 && text.length < TEXT_OF_A_SCAN;
  for (const page of pages.filter(looksScanned)) {
    scans.push(...(await scansOn(pdf, page.number)));
    if (scans.length > MAX_SCANS) throw new UnreadableFile(refusals.tooManyPages);
  }
  // With no code in any text, a scan may lie under a long letterhead. Such pictures may be photos, so none is refused.
  for (const page of codes.length === 0 ? pages.filter((one) => !looksScanned(one)) : []) {
    if (scans.length < MAX_SCANS) scans.push(...(await scansOn(pdf, page.number)));
  }
  return { codes, scans: scans.slice(0, MAX_SCANS) };
}

function toRefusal(error: Error): never {
  if (error instanceof UnreadableFile) throw error;
  if (error.name === 'PasswordException') throw new UnreadableFile(refusals.locked);
  throw new UnreadableFile(refusals.damaged);
}

/** PDF.js drops an image over its limit without a word, so the sizes are looked up to tell the sender. */
const holdsVastImage = (bytes: Uint8Array): boolean =>
  [...Buffer.from(bytes).toString('latin1').matchAll(IMAGE_SIDES)].some(
    ([, one, other]) => Number(one) * Number(other) > MAX_PIXELS,
  );

/** The trouble codes in a PDF's text and on its scanned pages. */
export async function readPdf(bytes: Uint8Array): Promise<string[]> {
  if (holdsVastImage(bytes)) throw new UnreadableFile(refusals.tooManyPixels);
  const options = { maxImageSize: MAX_PIXELS, verbosity: 0 };
  // PDF.js takes the buffer for its own, so it gets a copy.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), options).catch(toRefusal);
  try {
    const { codes, scans } = await takeApart(pdf).catch(toRefusal);
    for (const scan of scans) codes.push(...(await readPicture(toPicture(scan))));
    return [...new Set(codes)];
  } finally {
    await pdf.destroy();
  }
}

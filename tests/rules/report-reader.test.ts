import { drawObject, PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import type { Phrase } from '@shared/phrase';
import { MAX_PAGES, MAX_SCANS, refusals } from '../../server/assistant/reports/limits';
import { readUpload } from '../../server/assistant/reports/read-upload';
import { leakPhoto, pdfOf, printedPage, REPORT_CODES, REPORT_LINES } from '../support/reports';

const read = (bytes: Uint8Array) => readUpload({ bytes, type: 'report' });
const codesIn = async (bytes: Uint8Array) => (await read(bytes)).codes;
const expectRefusal = (bytes: Uint8Array, problem: Phrase) =>
  expect(read(bytes)).rejects.toMatchObject({ problem });
const scan = async (lines?: string[]) => (await printedPage(lines)).jpeg().toBuffer();

/** A page that is one image of one bit a pixel, as office copiers write. */
async function bilevelPdf(
  width: number,
  height: number,
  bits: Uint8Array,
  kind: object,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const image = pdf.context.flateStream(bits, {
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 1,
    ...kind,
  });
  const page = pdf.addPage();
  page.pushOperators(drawObject(page.node.newXObject('Scan', pdf.context.register(image))));
  return pdf.save();
}

test('reads the text of a PDF, and not the plate in it', async () => {
  expect(await codesIn(await pdfOf(['Cover page'], REPORT_LINES))).toEqual(REPORT_CODES);
});

test('reads a PDF that mixes text and scanned pages', async () => {
  expect(await codesIn(await pdfOf(['P0505'], await scan()))).toEqual(['P0505', ...REPORT_CODES]);
});

test.each([1, 6])('reads a scan under a letterhead of %i lines of text', async (lines) => {
  const pdf = await PDFDocument.load(
    await pdfOf(
      Array(lines).fill('Sample Auto Works, Shop B1203, Karve Road, Pune. Terms and conditions apply.'),
    ),
  );
  pdf.getPage(0).drawImage(await pdf.embedJpg(new Uint8Array(await scan())), { width: 595, height: 400 });
  expect(await codesIn(await pdf.save())).toEqual(REPORT_CODES);
});

test('a written report with many photos and no code is not taken for too many scans', async () => {
  const pdf = await PDFDocument.load(await pdfOf(Array(20).fill('Inspected and found in order.')));
  const photo = new Uint8Array(
    await (await printedPage(Array(4).fill('Front left wheel arch'))).jpeg().toBuffer(),
  );
  for (let count = 0; count <= MAX_SCANS; count++) pdf.getPage(0).drawImage(await pdf.embedJpg(photo));
  expect(await codesIn(await pdf.save())).toEqual([]);
});

test.each([{ ColorSpace: 'DeviceGray' }, { ImageMask: true }])(
  'reads a black-and-white scan: %j',
  async (kind) => {
    const grey = await (await printedPage()).greyscale().raw().toBuffer();
    const bits = new Uint8Array(grey.length / 8);
    grey.forEach((value, index) => (bits[index >> 3]! |= value > 127 ? 0x80 >> (index & 7) : 0));
    expect(await codesIn(await bilevelPdf(1000, 600, bits, kind))).toEqual(REPORT_CODES);
  },
);

test.each([0, 4, 12, -8, 90, 180, 270])('reads a photo of a report turned by %i degrees', async (angle) => {
  const photo = await (await printedPage()).rotate(angle, { background: 'white' }).jpeg().toBuffer();
  expect(await codesIn(photo)).toEqual(REPORT_CODES);
});

test('reads a dark-mode screenshot of a table', async () => {
  const page = await printedPage([
    '1   P0420   Catalyst',
    '2   B1342   Control unit',
    '3   C0035   Wheel speed',
  ]);
  expect(await codesIn(await page.negate().png().toBuffer())).toEqual(['P0420', 'B1342', 'C0035']);
});

test('a stored photo is upright, at most 1600 px, and has lost its EXIF data', async () => {
  const exif = {
    IFD0: { Artist: 'Sample Rider' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1' },
  };
  const photo = await leakPhoto(2000, 1000)
    .withMetadata({ orientation: 6 })
    .withExifMerge(exif)
    .jpeg()
    .toBuffer();
  expect(photo.includes('Sample Rider')).toBe(true);
  const { content, codes } = await read(photo);
  const stored = await sharp(content).metadata();
  expect([stored.width, stored.height, stored.exif, codes]).toEqual([800, 1600, undefined, []]);
});

test('a small photo is not enlarged', async () => {
  const { content } = await read(await leakPhoto(400, 300).webp().toBuffer());
  expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', width: 400 });
});

test('says when a PDF is locked', async () => {
  const pdf = await PDFDocument.load(await pdfOf(REPORT_LINES));
  const key = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    O: key,
    U: key,
    P: -4,
  });
  await expectRefusal(await pdf.save({ useObjectStreams: false }), refusals.locked);
});

test('says when a file is cut short, or is not a report at all', async () => {
  await expectRefusal((await pdfOf(REPORT_LINES)).slice(0, 200), refusals.damaged);
  await expectRefusal((await scan()).subarray(0, 4000), refusals.damaged);
  await expectRefusal(new Uint8Array(), refusals.notReport);
  await expectRefusal(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), refusals.notReport);
});

test('refuses too many pages, scans or pixels', async () => {
  await expectRefusal(await pdfOf(...Array(MAX_PAGES + 1).fill(['Page'])), refusals.tooManyPages);
  await expectRefusal(await pdfOf(...Array(MAX_SCANS + 1).fill(await scan())), refusals.tooManyPages);
  const vast = sharp({ create: { width: 8000, height: 7000, channels: 3, background: 'white' } });
  await expectRefusal(await vast.jpeg().toBuffer(), refusals.tooManyPixels);
  const vastScan = await bilevelPdf(8000, 7000, new Uint8Array(7_000_000), { ColorSpace: 'DeviceGray' });
  await expectRefusal(vastScan, refusals.tooManyPixels);
});

import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { findCodes } from '../guide/find-codes';

const READING_EDGE = 2000;
const TURNS = [0, 90, 270, 180];
/** Tesseract finds lines only within about 5 degrees of level. */
const TILTS = [9, -9];
/** Neighbouring pixels of blank paper differ by no more, of 255. */
const PAPER_GRAIN = 3;
/** Tesseract's confidence, of 100. Gravel and upside-down print read as words, but not as sure ones. */
const SURE_WORD = 70;
const POSSIBLE_CODE = 25;
const WORDS_OF_AN_UPRIGHT_PAGE = 8;

async function startReader(): Promise<Worker> {
  const models = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const reader = await createWorker('eng', OEM.LSTM_ONLY, {
    // Left to itself, it downloads the model and keeps a copy in the working directory.
    langPath: join(models, '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed job rejects anyway; with no handler it would also end the thread.
    errorHandler: () => undefined,
  });
  await reader.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
  return reader;
}

let reader: Promise<Worker> | undefined;

async function readWords(picture: Buffer): Promise<{ text: string; confidence: number }[]> {
  reader ??= startReader();
  const { data } = await (
    await reader
  ).recognize(picture, { rotateAuto: true }, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words);
}

/** Paper is mostly smooth. Gravel is not, and takes many seconds to read at a tilt. */
function mayBePaper(grey: Buffer): boolean {
  let smooth = 0;
  for (let at = 1; at < grey.length; at++)
    if (Math.abs((grey[at] ?? 0) - (grey[at - 1] ?? 0)) <= PAPER_GRAIN) smooth++;
  return smooth > grey.length / 2;
}

/** The trouble codes printed in a picture, whichever way up it lies. */
export async function readPicture(picture: Sharp): Promise<string[]> {
  const { data, info } = await picture
    .flatten({ background: 'white' })
    .resize(READING_EDGE, READING_EDGE, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { dominant: background } = await sharp(data, { raw: info }).stats();
  for (const turn of mayBePaper(data) ? [...TURNS, ...TILTS] : TURNS) {
    const turned = await sharp(data, { raw: info })
      .rotate(turn, { background })
      .toColourspace('b-w')
      .png({ compressionLevel: 0 })
      .toBuffer();
    const words = await readWords(turned);
    const codes = findCodes(
      words
        .filter(({ confidence }) => confidence >= POSSIBLE_CODE)
        .map(({ text }) => text)
        .join(' '),
    );
    const sure = words.filter(({ text, confidence }) => confidence >= SURE_WORD && text.length > 3);
    if (codes.length > 0 || sure.length >= WORDS_OF_AN_UPRIGHT_PAGE) return codes;
  }
  return [];
}

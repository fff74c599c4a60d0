import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp, { type Sharp } from 'sharp';

export const REPORT_LINES = [
  'Vehicle diagnostic report',
  'Registration MH 12 P 0420, odometer 48210 km',
  'Stored trouble codes',
  'P0301 Cylinder 1 misfire detected',
  'P0171 System too lean',
  'U0100 Lost communication with engine module',
];
export const REPORT_CODES = ['P0301', 'P0171', 'U0100'];

/** A printed page, as a scanner or a camera sees it. */
export async function printedPage(lines = REPORT_LINES): Promise<Sharp> {
  const rows = lines.map((line, index) => `<text x="60" y="${100 + index * 60}">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="600" font-family="sans-serif" font-size="32">
    <rect width="100%" height="100%" fill="white"/>${rows.join('')}</svg>`;
  return sharp(await sharp(Buffer.from(svg)).removeAlpha().png().toBuffer());
}

/** A dark puddle on rough ground, with no text. The grain is the same on every run. */
export function leakPhoto(width: number, height: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="none">
    <defs><radialGradient id="g"><stop offset="0" stop-color="#aaa"/><stop offset="1" stop-color="#777"/></radialGradient></defs>
    <rect width="400" height="300" fill="url(#g)"/><ellipse cx="190" cy="170" rx="110" ry="60" fill="#1f3d24"/></svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

/** A PDF with a page for each list of lines or JPEG. */
export async function pdfOf(...pages: (string[] | Uint8Array)[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const content of pages) {
    const page = pdf.addPage();
    if (Array.isArray(content)) page.drawText(content.join('\n'), { x: 40, y: 780, font, size: 12 });
    else page.drawImage(await pdf.embedJpg(new Uint8Array(content)), { width: 595, height: 400 });
  }
  return pdf.save();
}

export function formWith(bytes: Uint8Array, name = 'upload'): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), name);
  return form;
}

import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import type { RouteSpec } from '@shared/api/route';
import { phrases } from '@shared/phrase';
import { invalid, tooLarge, type Refusal } from '../errors';
import type { Upload } from './handlers';

const BODY_LIMIT = 32 * 1024;
const FRAMING_BYTES = 16 * 1024;

const texts = phrases({
  notJson: {
    en: 'The body is not valid JSON.',
    mr: 'पाठवलेला मजकूर वैध JSON नाही.',
    hi: 'भेजा गया डेटा मान्य JSON नहीं है।',
  },
  noFile: {
    en: 'Send one file, as a multipart field named “file”.',
    mr: '“file” नावाच्या multipart भागात एक फाइल पाठवा.',
    hi: '“file” नाम के multipart भाग में एक फ़ाइल भेजें।',
  },
});

type Reader<Value> = (request: Request, response: Response) => Promise<Value>;

/** Bodies are read inside the route, after its access check, so a stranger cannot make the server buffer one. */
const awaitable =
  (
    middleware: RequestHandler,
    limit: number,
    refuse: (error: { status?: number; code?: string }) => Refusal,
  ): Reader<void> =>
  (request, response) =>
    new Promise((resolve, reject) => {
      // The parsers would first wait for the whole of an oversized body.
      if (Number(request.headers['content-length']) > limit + FRAMING_BYTES) throw tooLarge(limit);
      void middleware(request, response, (error?: unknown) => (error ? reject(refuse(error)) : resolve()));
    });

export function jsonReader({ bodyLimit: limit = BODY_LIMIT }: RouteSpec): Reader<void> {
  // Tokens travel in a header, never a cookie, so a body is taken as JSON whatever its type says.
  const parser = express.json({ limit, type: () => true });
  return awaitable(parser, limit, ({ status }) =>
    status === 413 ? tooLarge(limit) : invalid(texts.notJson),
  );
}

export function uploadReader(limit: number): Reader<Upload> {
  const parser = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: limit, files: 1, fields: 8, fieldSize: 1024 },
  });
  const read = awaitable(parser.single('file'), limit, ({ code }) =>
    code === 'LIMIT_FILE_SIZE' ? tooLarge(limit) : invalid(texts.noFile, 'file'),
  );
  return async (request, response) => {
    await read(request, response);
    if (!request.file) throw invalid(texts.noFile, 'file');
    return { name: request.file.originalname, bytes: request.file.buffer };
  };
}

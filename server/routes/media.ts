import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { mediaEndpoints } from '../../domain/contract/media';
import { LIMITS } from '../../domain/limits';
import type { Services } from '../actions/context';
import { brokenRule, notFound, Refusal } from '../actions/refusal';
import type { Call, Handlers } from './handlers';

/** Streams the upload to disk and gives its path. */
async function receiveFile({ services, request, response }: Call): Promise<string> {
  const limits = { fileSize: LIMITS.flyerBytes, files: 1, fields: 5 };
  try {
    await promisify(multer({ dest: services.media.incomingFolder, limits }).single('file'))(
      request,
      response,
    );
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new Refusal(413, { code: 'too_large', message: 'A flyer can be at most 15 MB.' });
    }
    if (error instanceof Error && 'syscall' in error) throw error;
  }
  if (!request.file)
    throw new Refusal(400, { code: 'unreadable', message: 'Send one file, in a form field named file.' });
  return request.file.path;
}

export const mediaRoutes: Handlers<typeof mediaEndpoints> = {
  async uploadMedia(call) {
    const path = await receiveFile(call);
    try {
      const url = await call.services.media.saveFlyer(path);
      if (!url) throw brokenRule('wrong_file_type', 'Pick a JPEG, PNG or WebP image.', 'file');
      return { url };
    } finally {
      await rm(path, { force: true });
    }
  },
};

/** A flyer is advertising, and its address cannot be guessed, so it needs no sign-in. */
export function serveFlyer({ media }: Services): RequestHandler {
  return (request, response) => {
    const path = media.flyerPath(request.path);
    if (!path) throw notFound('file');
    response.sendFile(path, { maxAge: '1y', immutable: true, dotfiles: 'allow' });
  };
}

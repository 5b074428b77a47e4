import type { RequestHandler } from 'express';
import type { mediaEndpoints } from '../../domain/contract/media';
import { type Services, transact } from '../actions/context';
import { notFound } from '../actions/refusal';
import { insertUpload } from '../models/uploads';
import type { Handlers } from './handlers';
import { receiveFile, wrongFile } from './receiveFile';

export const mediaRoutes: Handlers<typeof mediaEndpoints> = {
  async uploadMedia(call) {
    const { media } = call.services;
    const url = await receiveFile(call, (path, kind) =>
      kind === 'image' ? media.saveFlyer(path) : media.saveVideo(path, kind),
    );
    if (!url) throw wrongFile();
    try {
      await transact(call.services, ({ db, now }) => insertUpload(db, { url, uploadedAt: now }));
    } catch (error) {
      await media.remove(url);
      throw error;
    }
    return { url };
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

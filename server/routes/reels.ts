import type { Response } from 'express';
import type { reelEndpoints } from '../../domain/contract/reels';
import { reading } from '../actions/context';
import { getReel, linkedVideo, listReels, postReel, removeReel, updateReel } from '../actions/reels';
import { type Handlers, reads, writes } from './handlers';

function sendVideo(response: Response, path: string): Promise<void> {
  const options = { dotfiles: 'allow', headers: { 'Cache-Control': 'private, no-store' } } as const;
  return new Promise((resolve, reject) => {
    response.sendFile(path, options, (error?: Error & { status?: number; code?: string }) => {
      if (error?.status === 416) response.status(416).end();
      // A player drops its request at every seek.
      else if (error && !response.headersSent && error.code !== 'ECONNABORTED') reject(error);
      resolve();
    });
  });
}

export const reelRoutes: Handlers<typeof reelEndpoints> = {
  listReels: reads(listReels),
  getReel: reads(getReel),
  playReel: async ({ services, response }, link) =>
    sendVideo(response, await linkedVideo(reading(services), link)),
  postReel: writes(postReel),
  updateReel: writes(updateReel),
  removeReel: writes(removeReel),
};

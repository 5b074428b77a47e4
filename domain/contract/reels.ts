import { z } from 'zod';
import { type Endpoints, Nothing } from './endpoint';
import { ById, Id, Paged, pageOf, shortText } from './fields';

export const Reel = z
  .object({
    id: z.string(),
    title: z.string(),
    /** A path on this server that stops working within an hour. */
    videoUrl: z.string(),
    eventId: z.string().nullable(),
    eventTitle: z.string().nullable(),
    postedAt: z.number(),
  })
  .meta({ id: 'Reel' });
export type Reel = z.infer<typeof Reel>;

const ReelFields = z.object({ title: shortText('Enter a title.'), eventId: Id.nullish() });

export const reelEndpoints = {
  listReels: {
    method: 'GET',
    path: '/reels',
    access: 'member',
    summary: 'Reels, newest first',
    input: Paged,
    output: pageOf(Reel),
  },
  getReel: {
    method: 'GET',
    path: '/reels/:id',
    access: 'member',
    summary: 'One reel, with a new link to its video',
    input: ById,
    output: Reel,
  },
  playReel: {
    method: 'GET',
    path: '/reels/:id/video',
    access: 'public',
    summary: 'A reel’s video, whole or by range, for the holder of a `videoUrl` that has not expired',
    input: ById.extend({ expires: z.string().optional(), signature: z.string().optional() }),
    output: z.unknown(),
  },
  postReel: {
    method: 'POST',
    path: '/reels',
    access: 'staff',
    summary: 'Post a video that `POST /media` took; posting it again gives the same reel',
    input: ReelFields.extend({ videoUrl: Id }),
    output: Reel,
  },
  updateReel: {
    method: 'PATCH',
    path: '/reels/:id',
    access: 'staff',
    summary: 'Change a reel’s title or event',
    input: ReelFields.partial().extend(ById.shape),
    output: Reel,
  },
  removeReel: {
    method: 'DELETE',
    path: '/reels/:id',
    access: 'staff',
    summary: 'Remove a reel and delete its video',
    input: ById,
    output: Nothing,
  },
} satisfies Endpoints;

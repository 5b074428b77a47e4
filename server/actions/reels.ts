import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Input, Output } from '../../domain/contract';
import type { Reel } from '../../domain/contract/reels';
import { HOUR } from '../../domain/rules/facilityTime';
import { AFTER_EVERY_ID, mapPage, newId, toPage } from '../models/queries';
import { deleteReelRow, findReel, newestReels, reelOfVideo, type ReelRow, saveReel } from '../models/reels';
import type { Tables } from '../models/tables';
import { findTournament } from '../models/tournaments';
import { type Caller, perServer, type Reading, type Transaction } from './context';
import { brokenRule, notFound, Refusal } from './refusal';

const LINK_LIFE = HOUR;

// Never stored: a restart ends every link, and the app asks for a new one at each play.
const linkKey = perServer(() => randomBytes(32));

function signatureOf({ services }: Reading, id: string, expires: string): string {
  return createHmac('sha256', linkKey(services)).update(`${expires} ${id}`).digest('base64url');
}

function toReel(view: Reading, { mediaUrl, ...reel }: ReelRow): Reel {
  const expires = String(view.now + LINK_LIFE);
  const signature = signatureOf(view, reel.id, expires);
  return { ...reel, videoUrl: `/reels/${reel.id}/video?expires=${expires}&signature=${signature}` };
}

async function reelRow({ db }: Reading, id: string): Promise<ReelRow> {
  const row = await findReel(db, { id });
  if (!row) throw notFound('reel');
  return row;
}

export async function listReels(
  view: Reading,
  _member: Caller,
  { cursor = AFTER_EVERY_ID }: Input<'listReels'>,
): Promise<Output<'listReels'>> {
  return mapPage(toPage(await newestReels(view.db, { cursor })), (row) => toReel(view, row));
}

export async function getReel(view: Reading, _member: Caller, { id }: Input<'getReel'>): Promise<Reel> {
  return toReel(view, await reelRow(view, id));
}

/** The file that a link opens. */
export async function linkedVideo(
  view: Reading,
  { id, expires = '', signature = '' }: Input<'playReel'>,
): Promise<string> {
  const [given, right] = [Buffer.from(signature), Buffer.from(signatureOf(view, id, expires))];
  if (given.length !== right.length || !timingSafeEqual(given, right) || !(Number(expires) > view.now)) {
    throw new Refusal(403, {
      code: 'link_expired',
      message: 'This link has expired. Open the reel in the app.',
    });
  }
  const path = view.services.media.videoPath((await reelRow(view, id)).mediaUrl);
  if (!path) throw notFound('video');
  return path;
}

async function checkAndSave(tx: Transaction, staff: Caller, reel: Tables['reels']): Promise<Reel> {
  if (reel.eventId !== null && !(await findTournament(tx.db, { id: reel.eventId }))?.published) {
    throw brokenRule('no_event', 'Choose a published event.', 'eventId');
  }
  await saveReel(tx.db, reel);
  tx.changed('everyone', 'reels');
  return getReel(tx, staff, reel);
}

export async function postReel(tx: Transaction, staff: Caller, input: Input<'postReel'>): Promise<Reel> {
  const { title, videoUrl: mediaUrl, eventId = null } = input;
  if (!tx.services.media.videoPath(mediaUrl)) {
    throw brokenRule(
      'no_video',
      'That is not an uploaded MP4 or MOV video. Choose the video again.',
      'videoUrl',
    );
  }
  const { id, postedAt } = (await reelOfVideo(tx.db, { mediaUrl })) ?? { id: newId(), postedAt: tx.now };
  return checkAndSave(tx, staff, { id, title, mediaUrl, eventId, postedAt });
}

export async function updateReel(
  tx: Transaction,
  staff: Caller,
  changes: Input<'updateReel'>,
): Promise<Reel> {
  const { eventTitle, ...reel } = await reelRow(tx, changes.id);
  return checkAndSave(tx, staff, { ...reel, ...changes });
}

export async function removeReel(
  tx: Transaction,
  _staff: Caller,
  { id }: Input<'removeReel'>,
): Promise<void> {
  const { mediaUrl } = await reelRow(tx, id);
  await deleteReelRow(tx.db, id);
  tx.afterCommit(() => tx.services.media.remove(mediaUrl));
  tx.changed('everyone', 'reels');
}

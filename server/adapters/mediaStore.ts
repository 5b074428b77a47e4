import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { MEDIA_FOLDER } from '../config/settings';
import type { VideoKind } from './fileKind';
import { eraseVideoMetadata } from './videoMetadata';

const FLYER_URL = /^\/media\/([\da-f-]{36}\.webp)$/;
const VIDEO_URL = /^\/media\/([\da-f-]{36}\.(?:mp4|mov))$/;
const FLYER_SIDE = 1600;

export interface MediaStore {
  folder: string;
  /** Where uploads land before they are checked. */
  incomingFolder: string;
  /** Re-encodes an image without its metadata and gives its URL, or null when it is not a JPEG, PNG or WebP. */
  saveFlyer: (uploadPath: string) => Promise<string | null>;
  /** The file behind a flyer's URL, or null when there is none. */
  flyerPath: (url: string) => string | null;
  /** Moves a video in, without its metadata. The URL only names it: it is served through its reel's links. */
  saveVideo: (uploadPath: string, kind: VideoKind) => Promise<string>;
  videoPath: (url: string) => string | null;
  remove: (url: string) => Promise<void>;
  /** Deletes what uploads cut off by a crash left behind. */
  dropIncoming: (before: number) => Promise<void>;
}

async function reencode(path: string): Promise<Buffer | null> {
  // Loaded on first use: it is the server's heaviest library, and flyers are rare.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(path, { failOn: 'error' });
  if (!['jpeg', 'png', 'webp'].includes((await image.metadata()).format)) return null;
  return image
    .autoOrient()
    .resize(FLYER_SIDE, FLYER_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

export function openMediaStore(dataDir: string): MediaStore {
  const folder = join(dataDir, MEDIA_FOLDER);
  const incomingFolder = join(dataDir, 'incoming');
  for (const path of [folder, incomingFolder]) mkdirSync(path, { recursive: true });
  const pathOf =
    (pattern: RegExp) =>
    (url: string): string | null => {
      const name = pattern.exec(url)?.[1];
      return name && existsSync(join(folder, name)) ? join(folder, name) : null;
    };
  return {
    folder,
    incomingFolder,
    async saveFlyer(uploadPath) {
      const bytes = await reencode(uploadPath).catch(() => null);
      if (!bytes) return null;
      const name = `${randomUUID()}.webp`;
      await writeFile(join(folder, name), bytes, { flush: true });
      return `/media/${name}`;
    },
    flyerPath: pathOf(FLYER_URL),
    async saveVideo(uploadPath, kind) {
      const name = `${randomUUID()}.${kind}`;
      await eraseVideoMetadata(uploadPath);
      await rename(uploadPath, join(folder, name));
      return `/media/${name}`;
    },
    videoPath: pathOf(VIDEO_URL),
    remove: (url) => rm(join(folder, basename(url)), { force: true }),
    async dropIncoming(before) {
      for (const name of await readdir(incomingFolder)) {
        const path = join(incomingFolder, name);
        // An upload under way may finish, and leave, between the listing and here.
        const file = await stat(path).catch(() => null);
        if (file && file.mtimeMs < before) await rm(path, { force: true });
      }
    },
  };
}

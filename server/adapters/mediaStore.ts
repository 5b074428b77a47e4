import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const FLYER_URL = /^\/media\/([\da-f-]{36}\.webp)$/;
const FLYER_SIDE = 1600;

export interface MediaStore {
  folder: string;
  /** Where uploads land before they are checked. */
  incomingFolder: string;
  /** Re-encodes an image without its metadata and gives its URL, or null when it is not a JPEG, PNG or WebP. */
  saveFlyer: (uploadPath: string) => Promise<string | null>;
  /** The file behind a flyer's URL, or null when there is none. */
  flyerPath: (url: string) => string | null;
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
  const folder = join(dataDir, 'media');
  const incomingFolder = join(dataDir, 'incoming');
  for (const path of [folder, incomingFolder]) mkdirSync(path, { recursive: true });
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
    flyerPath(url) {
      const name = FLYER_URL.exec(url)?.[1];
      return name && existsSync(join(folder, name)) ? join(folder, name) : null;
    },
  };
}

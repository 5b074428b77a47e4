import { type FileHandle, open } from 'node:fs/promises';

// MP4 and MOV are trees of boxes. Cameras put the place and the device in these, and editors leave old
// copies in the padding.
const NOTES = ['udta', 'meta', 'uuid', 'free', 'skip'];
const HOLDS_NOTES = ['moov', 'trak'];
const ZEROS = Buffer.alloc(64 * 1024);

interface Box {
  type: string;
  contentStart: number;
  end: number;
}

/** Null where the bytes are no box, as in a file that was cut short. */
async function readBox(file: FileHandle, start: number, parentEnd: number): Promise<Box | null> {
  const { buffer: head } = await file.read(Buffer.alloc(16), 0, 16, start);
  const size = head.readUInt32BE(0);
  // A size of 1 says that 64 bits follow, and 0 that the box runs to the end.
  const contentStart = start + (size === 1 ? 16 : 8);
  const end = size === 0 ? parentEnd : start + (size === 1 ? Number(head.readBigUInt64BE(8)) : size);
  return contentStart <= end && end <= parentEnd
    ? { type: head.toString('latin1', 4, 8), contentStart, end }
    : null;
}

async function blankNotes(file: FileHandle, start: number, end: number): Promise<void> {
  for (let box; (box = await readBox(file, start, end)); start = box.end) {
    if (HOLDS_NOTES.includes(box.type)) await blankNotes(file, box.contentStart, box.end);
    if (!NOTES.includes(box.type)) continue;
    await file.write('free', start + 4);
    for (let at = box.contentStart; at < box.end; at += ZEROS.length) {
      await file.write(ZEROS, 0, Math.min(ZEROS.length, box.end - at), at);
    }
  }
}

/** Turns a video's metadata into empty padding. No byte moves, so it needs no re-encoding. */
export async function eraseVideoMetadata(path: string): Promise<void> {
  const file = await open(path, 'r+');
  try {
    await blankNotes(file, 0, (await file.stat()).size);
    await file.sync();
  } finally {
    await file.close();
  }
}

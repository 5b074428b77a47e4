import multer, { type StorageEngine } from 'multer';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Transform } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { LIMITS } from '../../domain/limits';
import { brokenRule, Refusal } from '../actions/refusal';
import { type FileKind, fileKind, HEAD_BYTES } from '../adapters/fileKind';
import type { Call } from './handlers';

const MB = 2 ** 20;
/** Room for the form around the file. */
const FORM_BYTES = 64 * 1024;

export function wrongFile(): Refusal {
  return brokenRule('wrong_file_type', 'Pick a JPEG, PNG or WebP image, or an MP4 or MOV video.', 'file');
}

function tooLarge(): Refusal {
  const message = `A flyer can be at most ${LIMITS.flyerBytes / MB} MB, and a reel ${LIMITS.reelBytes / MB} MB.`;
  return new Refusal(413, { code: 'too_large', message });
}

/** Passes a file through, and fails at the first byte that shows it to be wrong or too large. */
class Inspector extends Transform {
  kind: FileKind | null = null;
  private head = Buffer.alloc(0);
  private size = 0;

  override _transform(
    chunk: Buffer,
    _encoding: string,
    done: (error: Error | null, chunk?: Buffer) => void,
  ): void {
    this.size += chunk.length;
    if (!this.kind) this.head = Buffer.concat([this.head, chunk.subarray(0, HEAD_BYTES)]);
    if (this.size < HEAD_BYTES) return done(null, chunk);
    this.kind ??= fileKind(this.head);
    if (!this.kind) return done(wrongFile());
    done(
      this.size > (this.kind === 'image' ? LIMITS.flyerBytes : LIMITS.reelBytes) ? tooLarge() : null,
      chunk,
    );
  }
}

/** Streams the upload to disk and hands it to `keep`. Whatever happens, the incoming copy goes. */
export async function receiveFile<Kept>(
  { services, request, response }: Call,
  keep: (path: string, kind: FileKind) => Promise<Kept>,
): Promise<Kept> {
  if (Number(request.headers['content-length']) > LIMITS.reelBytes + FORM_BYTES) throw tooLarge();
  const path = join(services.media.incomingFolder, randomUUID());
  const inspector = new Inspector();
  let written: Promise<unknown> | undefined;
  const storage: StorageEngine = {
    _handleFile(_request, { stream }, done) {
      // Piped apart, since destroying the form's own stream would cut the connection before the answer.
      stream.on('error', (error) => inspector.destroy(error)).pipe(inspector);
      written = pipeline(inspector, createWriteStream(path, { flush: true })).then(
        () => done(null, {}),
        done,
      );
    },
    _removeFile: (_request, _file, done) => done(null),
  };

  try {
    const read = promisify(multer({ storage, limits: { files: 1, fields: 5 } }).single('file'));
    const finished = read(request, response).catch((error: unknown) => error);
    // multer reads a refused file to its end. We answer sooner, unless that would close the connection on the sender.
    const refused = new Promise((resolve) => inspector.on('error', resolve));
    const failure = await (response.shouldKeepAlive ? Promise.race([finished, refused]) : finished);
    if (failure instanceof Refusal || (failure instanceof Error && 'syscall' in failure)) throw failure;
    if (failure || !request.file) {
      throw new Refusal(400, { code: 'unreadable', message: 'Send one file, in a form field named file.' });
    }
    if (!inspector.kind) throw wrongFile();
    return await keep(path, inspector.kind);
  } finally {
    inspector.destroy();
    await written;
    await rm(path, { force: true });
  }
}

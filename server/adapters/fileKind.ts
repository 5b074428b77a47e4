export type VideoKind = 'mp4' | 'mov';
export type FileKind = VideoKind | 'image';

/** How much of a file `fileKind` needs. */
export const HEAD_BYTES = 12;

// HEIC and AVIF photos and M4A sound are in the same container as MP4, under other brands.
const SIGNATURES: [FileKind, RegExp][] = [
  ['image', /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s],
  ['mp4', /^.{4}ftyp(iso[m\d]|mp4[12]|avc1|M4V.|mmp4|MSNV|XAVC|dash)/s],
  ['mov', /^(.{4}ftypqt {2}|\0.{3}(moov|mdat|wide))/s],
];

/** What a file is, by its first bytes. Null for anything that we do not take. */
export function fileKind(head: Buffer): FileKind | null {
  const start = head.toString('latin1', 0, HEAD_BYTES);
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0] ?? null;
}

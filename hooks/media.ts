import { useRef, useState } from 'react';
import { LIMITS } from '@/domain/limits';
import { type PickedFile, pickMedia } from '@/services/mediaPicker';
import { uploadMedia } from '@/services/upload';

const KINDS = {
  flyer: { media: 'images', bytes: LIMITS.flyerBytes, help: 'Choose a JPEG, PNG or WebP image' },
  reel: { media: 'videos', bytes: LIMITS.reelBytes, help: 'Choose an MP4 or MOV video' },
} as const;

export interface MediaUpload {
  file: PickedFile | null;
  /** Which files are taken. */
  hint: string;
  /** Why the last file picked was not taken. */
  problem: string | null;
  pick: () => void;
  clear: () => void;
  /** The picked file's URL, or null with none. A file goes up once, however often its form is sent. */
  upload: () => Promise<string | null>;
  /** Whole percent while uploading, and otherwise null. */
  percent: number | null;
}

/** A form's file, from picking it to its URL on the server. */
export function useMediaUpload(kind: keyof typeof KINDS): MediaUpload {
  const { media, bytes, help } = KINDS[kind];
  const hint = `${help} of at most ${bytes / 2 ** 20} MB.`;
  const [file, setFile] = useState<PickedFile | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const stored = useRef<{ file: PickedFile; url: string }>(null);

  const take = (picked: PickedFile | null): void => {
    setFile(picked);
    setProblem(null);
  };
  const onPicked = (picked: PickedFile | null): void => {
    if ((picked?.bytes ?? 0) > bytes) setProblem(`That file is too large. ${hint}`);
    else if (picked) take(picked);
  };

  const upload = async (): Promise<string | null> => {
    if (!file) return null;
    if (stored.current?.file === file) return stored.current.url;
    setPercent(0);
    try {
      const url = await uploadMedia(file, (share) => setPercent(Math.floor(share * 100)));
      stored.current = { file, url };
      return url;
    } finally {
      setPercent(null);
    }
  };

  return {
    file,
    hint,
    problem,
    pick: () =>
      void pickMedia(media).then(onPicked, () => setProblem(`That file could not be read. ${hint}`)),
    clear: () => take(null),
    upload,
    percent,
  };
}

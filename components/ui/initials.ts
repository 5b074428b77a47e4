const FIRST_LETTER = /^\P{L}*?(?<!\p{N})(\p{L}\p{M}*)/u;

/** The first letters of a name's first and last words, each with its marks, in any script. `10U` is no word. */
export function initials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => FIRST_LETTER.exec(word)?.[1] ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** The first letters of a name's first and last words, each with its marks, in any script. */
export function initials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => FIRST_LETTER.exec(word)?.[0] ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

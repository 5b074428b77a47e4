const BLANK_EDGE = /[\s\p{Cf}]/u;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHE_LOOKALIKES = /[`´ʹʻʼʽ]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DASHES = /[\u2010-\u2015\u2212]/g;
const WORD_BREAK = /[\s\p{P}]+/u;

// Unicode does not split these into a letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE, '').trim() === '';
}

/** Text as typed, trimmed and in NFC. Invisible marks that a paste left around it go too. */
export function cleanText(text: string): string {
  if (isBlank(text)) return '';
  let start = 0;
  let end = text.length;
  while (BLANK_EDGE.test(text.charAt(start))) start += 1;
  while (BLANK_EDGE.test(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end).normalize('NFC');
}

/** A typed number or date in plain characters: no invisible marks, full-width forms or long dashes. */
export function plainCharacters(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE, '').replace(DASHES, '-').replace(/\s+/g, ' ').trim();
}

export function codePointCount(text: string): number {
  return Array.from(text).length;
}

export function byteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** A name's words without case, accents or punctuation: `O’Neal-Peña` gives o, neal, pena. */
export function nameWords(name: string): string[] {
  return name
    .replace(APOSTROPHE_LOOKALIKES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(INVISIBLE, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(WORD_BREAK)
    .filter(Boolean);
}

/** Equal for two spellings that differ only in case, accents, spacing or apostrophe style. */
export function nameKey(name: string): string {
  return nameWords(name).join('');
}

export function sameName(first: string, second: string): boolean {
  return nameKey(first) === nameKey(second);
}

/** "1 player", "5 players". */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`;
}

/** "Eli", "Eli and Ana", "Eli, Ana and Kai". */
export function listInWords(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

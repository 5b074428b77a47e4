import { nameWords, plainCharacters, sameName } from './text';

const CODE_IN_LINK = /\/invite\/([\w-]{1,100})/i;
const BARE_CODE = /^[\w -]{1,100}$/;

/** The code in a pasted link, in the whole message around one, or typed alone. Null when there is none. */
export function readInviteCode(text: string): string | null {
  const plain = plainCharacters(text);
  return CODE_IN_LINK.exec(plain)?.[1] ?? BARE_CODE.exec(plain)?.[0].replace(/ /g, '') ?? null;
}

/**
 * Whether two names may be one person's, as when a coach typed only "Eli" or left out a middle name.
 * It only orders the choices: twins share a surname, so the first names must agree.
 */
export function mayBeSamePerson(first: string, second: string): boolean {
  if (sameName(first, second)) return true;
  const [firstWords, secondWords] = [nameWords(first), nameWords(second)];
  const within = (some: string[], all: string[]): boolean => some.every((word) => all.includes(word));
  return (
    firstWords[0] === secondWords[0] && (within(firstWords, secondWords) || within(secondWords, firstWords))
  );
}

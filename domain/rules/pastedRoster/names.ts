import { type ListedName, severalNames } from './entry';
import {
  BIRTH_LABEL,
  EMAIL_OR_LINK,
  FAMILY_DETAILS,
  LABELLED_DETAIL,
  PHONE,
  SIDE_NOTE,
  TRAILING_DETAIL,
} from './vocabulary';

/** A run of words. `afterComma` means that a comma and nothing else parts it from the one before. */
export interface Piece {
  text: string;
  afterComma: boolean;
}

const LIST_MARK = /^ *(?:\(?\d{1,3}[.):]+(?!\d)|[a-z]\)|\[[ x]?\]|[^\p{L}\p{N}#"'“‘(+<\t]{1,4})/u;
// Brackets inside a name, as in Eli (Jet) Ruiz, are part of it.
const BRACKETED_NOTE = /[([][^()[\]]*[)\]](?! ?\p{L})/gu;
const NUMBER = /(?<!\p{L})\d[^\s,]*|\d{3}[^\s,]*/gu;
const PIECE_BREAK = /[\t;|:•·=]| [/–—-]+ |[—]| {3,}/;
const OUTER_SIGNS = /^[^\p{L}"“'‘]+|(?<=[\p{L}\p{M}.)"”'’])[^\p{L}\p{M}.)"”'’]+$/gu;
const SUFFIX = /^(?:[js]r\.?|ii|iii|iv)$/i;
const SURNAME_WITH_PARTICLE = /^(?:de|del|la|van|von|da|di|dos|le|st\.?|al|el|mc|mac) /i;
const TWO_PEOPLE = / (?:and|&|\+) |\p{L}\/\p{L}/iu;

export function withoutListMark(line: string): string {
  return line.replace(LIST_MARK, '');
}

export function withoutContacts(text: string): string {
  return text.replace(EMAIL_OR_LINK, '\t').replace(PHONE, '\t');
}

export function withoutLabelledDetails(text: string): string {
  return text.replace(LABELLED_DETAIL, '\t').replace(BIRTH_LABEL, '\t');
}

function trimmed(words: string): string {
  const text = words.replace(/ +/g, ' ').replace(OUTER_SIGNS, '');
  const quotesWrapIt = /^["“][^"“”]*["”]?$|^[^"“”]*["”]$|^['‘].*['’]$/.test(text);
  const bare = quotesWrapIt ? text.replace(/^["“'‘]|["”'’]$/g, '') : text;
  return (bare.includes('(') ? bare : bare.replace(/\)+$/, '')).trim();
}

/** The runs of words in `text`, with numbers and bracketed notes left out. */
export function piecesOf(text: string): Piece[] {
  return text
    .replace(BRACKETED_NOTE, '\t')
    .replace(NUMBER, '\t')
    .split(PIECE_BREAK)
    .flatMap((cell) =>
      cell
        .split(',')
        .map(trimmed)
        .filter((words) => /\p{L}/u.test(words))
        .map((words, index) => ({ text: words, afterComma: index > 0 })),
    );
}

function withoutSideNotes(pieces: Piece[]): Piece[] {
  // In "Post, Eli" and "Eli<tab>Wing" a position's word is the surname.
  const [first, second] = pieces;
  const isWholeName = (piece?: Piece): boolean => piece?.text.includes(' ') === true;
  const couldBeSurname = (piece: Piece): boolean =>
    /^(?:Post|Wing|Center|Male)$/i.test(piece.text) && !isWholeName(first) && !isWholeName(second);
  return pieces
    .filter((piece, index) => !SIDE_NOTE.test(piece.text) || (index < 2 && couldBeSurname(piece)))
    .map((piece) => {
      const text = piece.text.replace(TRAILING_DETAIL, '');
      return text.includes(' ') || piece.afterComma ? { ...piece, text } : piece;
    });
}

/** The runs of words that may be a player's name: not "guard", nor "mom Dana" and what follows it. */
export function namePieces(text: string): Piece[] {
  return withoutSideNotes(piecesOf(text.split(FAMILY_DETAILS)[0] ?? ''));
}

function isOneNamePart(text: string): boolean {
  const words = text.split(' ').filter((word) => !SUFFIX.test(word) && !/^\p{L}\.?$/u.test(word));
  return words.length <= 1 || SURNAME_WITH_PARTICLE.test(text);
}

/** "Sam Ortiz, injured" and "Eli Ruiz, Dana Ruiz" are not one name in any list. */
function areUnrelated(first: string, second: string): boolean {
  if (!first.includes(' ')) return false;
  const isNote = /^\p{Lu}/u.test(first) && !/[\p{Lu}\p{Lo}]/u.test(second);
  return isNote || (second.includes(' ') && first.split(' ').at(-1) === second.split(' ').at(-1));
}

function joinTwo(first: string, second: Piece, inNameColumn: boolean): ListedName {
  const typed = `${first}, ${second.text}`;
  if (second.afterComma) {
    const sure = isOneNamePart(first) || (inNameColumn && isOneNamePart(second.text));
    return { text: `${second.text} ${first}`, joined: { by: 'comma', sure, typed } };
  }
  const sure = isOneNamePart(first) && isOneNamePart(second.text);
  return { text: `${first} ${second.text}`, joined: { by: 'cells', sure, typed } };
}

/** One name from "Eli Ruiz", "Ruiz, Eli" or the cells "Eli" and "Ruiz". Null when there are no pieces. */
export function nameFrom(pieces: Piece[], inNameColumn: boolean): ListedName | { problem: string } | null {
  const suffix = pieces.slice(1).find((piece) => SUFFIX.test(piece.text));
  const [first, second, ...others] = pieces.filter((piece) => piece !== suffix);
  if (first === undefined) return null;
  const typed = pieces.map((piece) => piece.text).join(', ');
  if (others.length > 0 || TWO_PEOPLE.test(typed)) return { problem: severalNames(typed) };
  if (second === undefined) return { text: typed };
  if (areUnrelated(first.text, second.text)) return { problem: severalNames(typed) };
  const name = joinTwo(first.text, second, inNameColumn);
  return suffix === undefined ? name : { ...name, text: `${name.text} ${suffix.text}` };
}

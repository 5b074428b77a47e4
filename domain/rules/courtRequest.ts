import { MINUTE } from './facilityTime';
import { nameWords } from './text';
import { TIME_HAS_PASSED } from './timeSpan';

const NOTICE_MINUTES = 30;

const BETWEEN_COURTS = /[,&+/]|\b(?:and|or)\b/i;
const RANGE = /\b(\d{1,2}) ?(?:[-–—]|to|through|thru) ?(\d{1,2})\b/gi;
const FILLER_WORDS = new Set(['court', 'courts', 'ct', 'crt', 'no', 'number', 'the', 'please']);
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NO_COURT = new Set(['', 'any', 'either', 'none', 'preference']);
const EVERY_COURT = /^(?:all|every|both|whole|entire)(?:gym|facility|building)?$/;

/** What is wrong with the start of a request made at `now`, if anything. */
export function startProblem(startAt: number, now: number): string | null {
  if (startAt < now) return TIME_HAS_PASSED;
  if (startAt - now < NOTICE_MINUTES * MINUTE) return `Start at least ${NOTICE_MINUTES} minutes from now.`;
  return null;
}

/** A numbered court is its number, with any letter after it, whatever else is said about it. */
function courtKey(name: string): string {
  const words = nameWords(name.replace(/\d+/g, (digits) => ` ${Number(digits)} `))
    .filter((word) => !FILLER_WORDS.has(word))
    .map((word) => (NUMBER_WORDS.includes(word) ? NUMBER_WORDS.indexOf(word) : word));
  return (/\d+(?: [a-d]\b)?/.exec(words.join(' '))?.[0] ?? words.join('')).replace(' ', '');
}

function spellOutRange(range: string, first: string, last: string): string {
  const [from, to] = [Number(first), Number(last)];
  return to < from ? range : Array.from({ length: to - from + 1 }, (_, step) => from + step).join();
}

function courtsNamed(text: string | null): string[] {
  return (text ?? '')
    .normalize('NFKC')
    .replace(RANGE, spellOutRange)
    .split(BETWEEN_COURTS)
    .map(courtKey)
    .filter((key) => !NO_COURT.has(key));
}

/** "Court 1", "court #1", "1", "Courts 1-3" and "All courts" all share a court. No preference shares none. */
export function sharesCourt(first: string | null, second: string | null): boolean {
  const courts = courtsNamed(first);
  return courtsNamed(second).some((one) =>
    courts.some((other) => one === other || EVERY_COURT.test(one) || EVERY_COURT.test(other)),
  );
}

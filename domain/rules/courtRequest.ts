import { MINUTE } from './facilityTime';
import { nameWords } from './text';
import { TIME_HAS_PASSED } from './timeSpan';

const NOTICE_MINUTES = 30;

const BETWEEN_COURTS = /[,&+/]|\b(?:and|or)\b/i;
const FILLER_WORDS = new Set(['court', 'courts', 'ct', 'crt', 'no', 'number', 'the', 'please']);
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NO_COURT = new Set(['', 'any', 'either', 'none', 'preference']);

/** What is wrong with the start of a request made at `now`, if anything. */
export function startProblem(startAt: number, now: number): string | null {
  if (startAt < now) return TIME_HAS_PASSED;
  if (startAt - now < NOTICE_MINUTES * MINUTE) return `Start at least ${NOTICE_MINUTES} minutes from now.`;
  return null;
}

function courtKey(name: string): string {
  return nameWords(name.replace(/\d+/g, (digits) => ` ${Number(digits)} `))
    .filter((word) => !FILLER_WORDS.has(word))
    .map((word) => (NUMBER_WORDS.includes(word) ? NUMBER_WORDS.indexOf(word) : word))
    .join('');
}

function courtsNamed(text: string | null): string[] {
  return (text ?? '')
    .normalize('NFKC')
    .split(BETWEEN_COURTS)
    .map(courtKey)
    .filter((key) => !NO_COURT.has(key));
}

/** "Court 1", "court #1", "1" and "Courts 1 & 2" all share a court. No preference shares none. */
export function sharesCourt(first: string | null, second: string | null): boolean {
  const courts = courtsNamed(first);
  return courtsNamed(second).some((court) => courts.includes(court));
}

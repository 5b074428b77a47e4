import { LIMITS } from '../../limits';
import type { Day } from '../calendar';
import { couldBeChildsBirth, couldBePlayersBirth, takeDates } from './dates';
import { datesOf, quoted } from './entry';
import type { Line } from './lines';
import { withoutListMark } from './names';
import type { Scan, ScannedLine } from './scan';
import { labelledDateIn } from './typedLine';
import { GROUP_NAME } from './vocabulary';

/** A form's "DOB: 3/4/17" belongs to the name above it, unless one such line shows that dates come first. */
function withDatesFromBelow(lines: ScannedLine[]): ScannedLine[] {
  const joined: ScannedLine[] = [];
  for (const line of lines) {
    const dateText = line.entries.some((entry) => 'problem' in entry) ? labelledDateIn(line.text) : null;
    if (dateText === null) {
      joined.push(line);
      continue;
    }
    const above = joined.pop();
    const player = above?.entries[0];
    if (above?.number !== line.number - 1 || !player || 'problem' in player || player.dateText !== null)
      return lines;
    joined.push({ ...above, text: `${above.text} ${dateText}`, entries: [{ ...player, dateText }] });
  }
  return joined;
}

const hasDate = ({ text }: Line): boolean => takeDates(text).dates.length > 0;
const isListed = ({ text }: Line): boolean => withoutListMark(text) !== text;

/**
 * A first line with no date is a title when it is unlike the players' lines: it alone gives an age group or
 * has no list mark, it ends in a colon, or it alone is followed by a blank line and all the others have dates.
 */
function withoutTitle(lines: ScannedLine[]): ScannedLine[] {
  const [first, ...others] = lines;
  if (first === undefined || others.length === 0 || first.text.length > LIMITS.name) return lines;
  const words = first.text.replace(/[\s;|,]+$/, '').trim();
  if (/[\t;|,]/.test(words) || hasDate(first)) return lines;
  const second = others[0]?.number ?? 0;
  const standsApart =
    second > first.number + 1 &&
    others.length > 1 &&
    others.every((line, index) => line.number === second + index && hasDate(line));
  const hasOwnGroup = GROUP_NAME.test(words) && !others.some(({ text }) => GROUP_NAME.test(text));
  const isUnlike =
    hasOwnGroup ||
    (!isListed(first) && (standsApart || (others.length > 1 && others.every(isListed)))) ||
    (words.endsWith(':') && !others.some(({ text }) => text.includes(':')));
  if (!isUnlike) return lines;
  // Among players with no dates, "Eli Ruiz 4th grade" and "Phoenix Heat 10U" look alike.
  const [entry] = first.entries;
  const isInDoubt =
    entry && 'name' in entry && entry.name.text.includes(' ') && hasOwnGroup && !others.some(hasDate);
  const problem = `${quoted(words)} may be a title. Remove the line or, for a player, the age group.`;
  return isInDoubt ? [{ ...first, entries: [{ problem }] }, ...others] : others;
}

function withoutLinesAbove(lines: ScannedLine[], headingsLine: number, today: Day): ScannedLine[] {
  const above = lines.filter(({ number }) => number < headingsLine);
  const dates = above.flatMap(({ entries }) => datesOf(entries));
  return dates.some((date) => couldBePlayersBirth(date, today)) ? lines : lines.slice(above.length);
}

function withoutAdults(lines: ScannedLine[], today: Day): ScannedLine[] {
  let childSeen = false;
  const kept = lines.filter(({ amongAdults, entries }) => {
    childSeen =
      amongAdults && (childSeen || datesOf(entries).some((date) => couldBeChildsBirth(date, today)));
    return !amongAdults || childSeen;
  });
  if (kept.length > 0) return kept;
  const problem = 'Everyone here is listed under coaches or parents. Put a blank line above the players.';
  return lines.slice(0, 1).map((line) => ({ ...line, entries: [{ problem }] }));
}

/** A line that was passed over as a coach's or a parent's must not take a child with it. */
function questionPassedOver(line: ScannedLine, today: Day): ScannedLine {
  if (line.entries.length > 0) return line;
  const { dates } = takeDates(line.text);
  const isChilds = (date: string): boolean =>
    couldBePlayersBirth(date, today) && couldBeChildsBirth(date, today);
  if (dates.length === 0 || !dates.every(isChilds)) return line;
  const problem = `${quoted(line.text)} reads as a coach or a parent, but has a child's date. Remove the line or the role.`;
  return { ...line, entries: [{ problem }] };
}

/** Leaves out titles, and the adults listed under "Coaches" or "Parents". */
export function playersLines({ lines, firstHeadingsLine }: Scan, today: Day): ScannedLine[] {
  const listed = withoutTitle(withDatesFromBelow(lines)).map((line) => questionPassedOver(line, today));
  return withoutAdults(withoutLinesAbove(listed, firstHeadingsLine ?? 0, today), today);
}

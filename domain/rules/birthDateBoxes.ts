import { ageOn, birthDateProblem } from './age';
import { type Day, dayFromParts, formatDay } from './calendar';
import { countOf, plainCharacters } from './text';
import { MONTH_NAMES, monthFromName, readTypedDate } from './typedDate';

export interface BirthDateBoxes {
  month: string;
  day: string;
  year: string;
}

export type BirthDateBox = keyof BirthDateBoxes;

export type BirthDateReading = { dob: Day } | { box: BirthDateBox; message: string };

const EDGE_SEPARATORS = /^[ ,./-]{1,3}|[ ,./-]{1,3}$/g;
const ENDS_IN_SEPARATOR = /[\s,./-]$/;
const ENDS_IN_WHOLE_PART = /\D\d{4}$|^\d{4}\D.*\D\d{2}$|^\d{8}$/;

// No further digit could follow these.
const FULL_NUMBER: Record<BirthDateBox, RegExp> = {
  month: /^(?:[2-9]|0[1-9]|1[0-2])$/,
  day: /^(?:[4-9]|0[1-9]|[12]\d|3[01])$/,
  year: /^\d{4}$/,
};

function contentOf(text: string): string {
  return plainCharacters(text).replace(EDGE_SEPARATORS, '');
}

function numberUpTo(highest: number, digits: string): number | null {
  return /^\d{1,2}$/.test(digits) && Number(digits) >= 1 && Number(digits) <= highest ? Number(digits) : null;
}

function readMonth(content: string): number | null {
  return monthFromName(content) ?? numberUpTo(12, content);
}

function readDay(content: string): number | null {
  return numberUpTo(31, content.replace(/(?:st|nd|rd|th)$/i, ''));
}

export function boxesFromDay(dob: Day | null): BirthDateBoxes {
  if (dob === null) return { month: '', day: '', year: '' };
  return { month: String(Number(dob.slice(5, 7))), day: String(Number(dob.slice(8))), year: dob.slice(0, 4) };
}

/** The boxes once `box` holds `text`. A whole date spreads over all three. */
export function typeIntoBox(boxes: BirthDateBoxes, box: BirthDateBox, text: string): BirthDateBoxes {
  const date = readTypedDate(text);
  // Key by key, "4/12/19" is on its way to "4/12/1988".
  const oneKey = text.slice(0, -1) === boxes[box] || text === boxes[box].slice(0, -1);
  if (date !== null && (!oneKey || ENDS_IN_WHOLE_PART.test(plainCharacters(text)))) {
    return { month: String(date.month), day: String(date.day), year: date.year };
  }
  // The slash of "4/" arrives after the cursor has moved on to the next box.
  const straySeparator = text.length === 1 && boxes[box] === '' && ENDS_IN_SEPARATOR.test(text);
  return straySeparator ? boxes : { ...boxes, [box]: text };
}

/** Whether the box holds a good answer that nothing more could be added to, so the cursor can move on. */
export function isBoxFull(box: BirthDateBox, text: string): boolean {
  const content = contentOf(text);
  if (FULL_NUMBER[box].test(content)) return true;
  if (box === 'year') return false;
  if (ENDS_IN_SEPARATOR.test(text)) return (box === 'month' ? readMonth(content) : readDay(content)) !== null;
  return box === 'month' && MONTH_NAMES.some((name) => name.toLowerCase() === content.toLowerCase());
}

function boxThatIsOff(dob: Day, today: Day): BirthDateBox {
  if (dob.slice(0, 4) !== today.slice(0, 4)) return 'year';
  return dob.slice(0, 7) === today.slice(0, 7) ? 'day' : 'month';
}

export function readBirthDate(boxes: BirthDateBoxes, today: Day): BirthDateReading {
  const monthText = contentOf(boxes.month);
  if (monthText === '') return { box: 'month', message: 'Enter the month.' };
  const month = readMonth(monthText);
  if (month === null) return { box: 'month', message: 'Enter the month as 1 to 12, or by name, like April.' };

  const dayText = contentOf(boxes.day);
  if (dayText === '') return { box: 'day', message: 'Enter the day.' };
  const day = readDay(dayText);
  if (day === null) return { box: 'day', message: 'Enter the day as a number from 1 to 31.' };

  const year = contentOf(boxes.year);
  if (year === '') return { box: 'year', message: 'Enter the year.' };
  if (!/^[1-9]\d{3}$/.test(year))
    return { box: 'year', message: 'Enter all four digits of the year, like 1988.' };

  const dob = dayFromParts(Number(year), month, day);
  if (dob === null)
    return { box: 'day', message: `${MONTH_NAMES[month - 1]} ${year} has no day ${day}. Check the day.` };
  const problem = birthDateProblem(dob, today);
  if (problem === null) return { dob };
  const box = boxThatIsOff(dob, today);
  return { box, message: `${problem} Check the ${box}.` };
}

/** "April 12, 1988 · 38 years old". */
export function birthDateReadBack(dob: Day, today: Day): string {
  const age = ageOn(dob, today);
  return `${formatDay(dob, 'long')} · ${age === 0 ? 'under 1 year' : countOf(age, 'year')} old`;
}

import { plainCharacters } from './text';

// A comma must group thousands: "12,50" could mean $12.50 or a slip for $1,250.
const DOLLARS = /^\$? ?(\d{0,12}|[1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/;

/** "$275.00", "$1,250.00". */
export function formatMoney(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(?:\d{3})+$)/g, ',');
  return `${cents < 0 ? '-' : ''}$${dollars}.${digits.slice(-2)}`;
}

/** The cents in a typed amount of dollars, or null when it is negative, unclear or no amount. */
export function readDollars(text: string): number | null {
  const [, dollars = '', cents = ''] = DOLLARS.exec(plainCharacters(text)) ?? [];
  if (dollars === '' && cents === '') return null;
  return Number(dollars.replace(/,/g, '') + cents.padEnd(2, '0'));
}

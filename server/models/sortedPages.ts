import type { Page } from '../../domain/contract/fields';
import { toPage } from './queries';

/** A place in a list that runs by rising numbers and then by id. */
export interface Place {
  keys: number[];
  id: string;
}

const BETWEEN = '_';

/** The cursor holds the last row's place, so the next page is right even if that row has moved or gone. */
export function toSortedPage<Row extends { id: string }>(
  rows: Row[],
  keysOf: (row: Row) => number[],
): Page<Row> {
  const { items, next } = toPage(rows);
  const last = items.at(-1);
  return { items, next: next && last ? [last.id, ...keysOf(last)].join(BETWEEN) : null };
}

export function readPlace(cursor = ''): Place {
  const [id = '', ...keys] = cursor.split(BETWEEN);
  return { id, keys: keys.map(Number).filter(Number.isSafeInteger) };
}

export type TimePlace = { at: number; id: string };

/** Where a page of a list by time begins: after the cursor, and never before `earliest`. */
export function timePlace(cursor: string | undefined, earliest: number): TimePlace {
  const {
    id,
    keys: [at = 0],
  } = readPlace(cursor);
  return at < earliest ? { at: earliest, id: '' } : { at, id };
}

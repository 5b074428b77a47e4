import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  type Kysely,
  PostgresAdapter,
  sql,
} from 'kysely';
import { v7 } from 'uuid';
import type { Page } from '../../domain/contract/fields';
import { LIMITS } from '../../domain/limits';
import type { Bit, Db } from './tables';

/** Ids sort by age, so a list pages by id alone. */
export function newId(): string {
  return v7();
}

export function bit(value: boolean): Bit {
  return value ? 1 : 0;
}

export function isPostgres<Schema>(db: Kysely<Schema>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** The `limit` of a paged query: the extra row shows that another page follows. */
export const PAGE_QUERY_LIMIT = LIMITS.pageSize + 1;
/** Sorts after every id. It stands in for a missing cursor in a list that runs newest first. */
export const AFTER_EVERY_ID = '~';

export function toPage<Row extends { id: string }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, LIMITS.pageSize);
  return { items, next: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}

export function mapPage<Row, Item>({ items, next }: Page<Row>, convert: (row: Row) => Item): Page<Item> {
  return { items: items.map(convert), next };
}

/** Rows by one of their values. A value with no rows gives an empty list. */
export function groupBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string): (key: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return (key) => groups.get(key) ?? [];
}

const SLOT = '\0';

/**
 * A query that is built once and then only run, since Kysely takes longer to build a small query than SQLite
 * takes to answer it. `build` gets placeholders, not values: it may hand them to Kysely, but not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const placeholders = new Proxy({} as Values, { get: (_, name) => SLOT + String(name) });
  const byDialect = new WeakMap<object, { query: CompiledQuery<Row>; slots: (keyof Values | null)[] }>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    let plan = byDialect.get(adapter);
    if (!plan) {
      const query = build(db, placeholders).compile();
      const slots = query.parameters.map((value) =>
        typeof value === 'string' && value.startsWith(SLOT) ? (value.slice(1) as keyof Values) : null,
      );
      byDialect.set(adapter, (plan = { query, slots }));
    }
    const { query, slots } = plan;
    const parameters = slots.map((slot, index) => (slot === null ? query.parameters[index] : values[slot]));
    return (await db.getExecutor().executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** `prepared`, for a query with at most one row. */
export function preparedOne<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row | undefined> {
  const run = prepared(build);
  return async (db, values) => (await run(db, values))[0];
}

/** `prepared`, for the rows that belong to any number of ids, so that a page needs one query and not one a row. */
export function preparedForIds<Row>(
  build: (db: Db, ids: Expression<string>) => Compilable<Row>,
): (db: Db, ids: readonly string[]) => Promise<Row[]> {
  const run = prepared((db, { list }: { list: string }) =>
    build(
      db,
      isPostgres(db)
        ? sql`(select json_array_elements_text(${list}::json))`
        : sql`(select value from json_each(${list}))`,
    ),
  );
  return async (db, ids) => (ids.length === 0 ? [] : run(db, { list: JSON.stringify(ids) }));
}

export function idsOf(rows: readonly { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

/** `mapPage`, for items that need queries of their own. */
export async function loadPage<Row, Item>(
  page: Page<Row>,
  load: (row: Row) => Promise<Item>,
): Promise<Page<Item>> {
  const items: Item[] = [];
  for (const row of page.items) items.push(await load(row));
  return { items, next: page.next };
}

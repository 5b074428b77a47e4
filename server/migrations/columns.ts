import { type ColumnDefinitionBuilder, type Kysely, type RawBuilder, sql } from 'kysely';
import { isPostgres } from '../models/queries';

/** Text that sorts by code point, as SQLite's does, whatever PostgreSQL's locale. */
export function textType(db: Kysely<unknown>): RawBuilder<unknown> {
  return isPostgres(db) ? sql`text collate "C"` : sql`text`;
}

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();
/** 0 or 1, since SQLite has no booleans. */
export const flag: Column = (column) => column.notNull().defaultTo(0);

export function idIn(table: string): Column {
  return (column) => column.notNull().references(`${table}.id`);
}

/** Like `idIn`, for a row that goes when the other does. */
export function partOf(table: string): Column {
  return (column) => idIn(table)(column).onDelete('cascade');
}

export async function addIndex(db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> {
  await db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
}

import { PAGE_SIZE } from '@rural-cargo/shared';
import type { Page } from '@rural-cargo/shared/wire';
import { sql, type SelectQueryBuilder } from 'kysely';
import { Refusal } from './errors';

interface Cursor {
  at: Date;
  id: string;
}

const CURSOR = /^([0-9a-z]{1,9})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function encodeCursor({ at, id }: Cursor): string {
  return `${at.getTime().toString(36)}_${id}`;
}

export function decodeCursor(cursor: string): Cursor {
  const [, at, id] = CURSOR.exec(cursor) ?? [];
  if (!at || !id) throw new Refusal('invalid_cursor');
  return { at: new Date(parseInt(at, 36)), id };
}

/** Pages by a time column and then by id, so that a later page costs what the first does. */
export async function pageBy<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  column: { [Key in keyof Row]: Row[Key] extends Date ? Key : never }[keyof Row] & string,
  direction: 'asc' | 'desc',
  cursor: string | undefined,
): Promise<Page<Row>> {
  const after = cursor === undefined ? undefined : decodeCursor(cursor);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = after
    ? query.where(sql<boolean>`(${sql.ref(column)}, id) ${beyond} (${after.at}, ${after.id})`)
    : query;
  const rows = (await rest
    .orderBy(sql.ref(column), direction)
    .orderBy(sql.ref('id'), direction)
    .limit(PAGE_SIZE + 1)
    .execute()) as Row[];
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: last ? encodeCursor({ at: last[column] as Date, id: last.id }) : null,
  };
}

/** Pages a short list that was ranked in memory. */
export function pageOfList<Item>(items: Item[], cursor: string | undefined): Page<Item> {
  if (cursor !== undefined && !/^\d{1,6}$/.test(cursor)) throw new Refusal('invalid_cursor');
  const start = Number(cursor ?? 0);
  const end = start + PAGE_SIZE;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

export async function mapPage<Row, Item>(
  page: Page<Row> | Promise<Page<Row>>,
  toItems: (rows: Row[]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const { items, nextCursor } = await page;
  return { items: await toItems(items), nextCursor };
}

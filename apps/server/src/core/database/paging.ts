import { ApiError } from '@spotter/domain/api/errors';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

const cursorValues = z.array(z.union([z.string(), z.number(), z.boolean()]));

export const cursorOf = (values: unknown[]) => JSON.stringify(values);

export function readCursor(cursor: string, length: number) {
  try {
    const values = cursorValues.parse(JSON.parse(cursor));
    if (values.length === length) return values;
  } catch {
    // Refused below.
  }
  throw new ApiError('invalid_input', 'The cursor does not come from this list.', { cursor: 'invalid' });
}

/**
 * One keyset page. `by` names the sort columns, the last of them unique, such as
 * `['posts.createdAt', 'posts.id']`. Each must be selected under its own name and never be null.
 */
export async function paginate<Tables, Table extends keyof Tables, Row extends Record<string, unknown>>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageRequest,
  by: StringReference<Tables, Table>[],
  direction: 'asc' | 'desc' = 'desc',
) {
  const columns = sql.join(by.map((column) => sql.ref(column)));
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = cursor
    ? query.where(sql<boolean>`(${columns}) ${beyond} (${sql.join(readCursor(cursor, by.length))})`)
    : query;
  const rows = await by
    .reduce((sorted, column) => sorted.orderBy(sql.ref(column), direction), rest)
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit) as Row[];
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last ? cursorOf(by.map((column) => last[column.replace(/^.*\./, '')])) : null;
  return { items, nextCursor };
}

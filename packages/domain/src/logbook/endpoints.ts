import { z } from 'zod';
import { airlineCode, typeCode } from '../aircraft/codes.ts';
import { registration } from '../aircraft/registration.ts';
import type { Endpoints } from '../api/endpoint.ts';
import {
  airportCode,
  byId,
  day,
  editOf,
  id,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
} from '../api/schemas.ts';
import { entry, entryInput, MAX_ENTRIES_AT_ONCE } from './entry.ts';
import { MAX_BATCH_BYTES, MAX_BATCH_ROWS } from './import-batches.ts';

const entriesSort = z.enum(['date', 'registration', 'type', 'airline', 'airport', 'msn']);

const entriesQuery = pageQuery.extend({
  q: optionalText(80).optional(),
  from: day.optional(),
  to: day.optional(),
  registration: registration.optional(),
  airport: airportCode.optional(),
  type: typeCode.optional(),
  airline: airlineCode.optional(),
  kind: z.enum(['post', 'line']).optional(),
  sort: entriesSort.optional(),
  order: z.enum(['asc', 'desc']).optional(),
});

const importBatch = z.object({
  fileName: requiredText(200),
  entries: z.array(entryInput.extend({ occurrence: z.int32().min(1).default(1) })).max(MAX_BATCH_ROWS),
});

const newEntries = {
  access: 'member',
  body: z.object({ entries: z.array(entryInput.extend({ id })).min(1).max(MAX_ENTRIES_AT_ONCE) }),
  maxBodyBytes: MAX_BATCH_BYTES,
  limit: { count: 600, seconds: 60 },
} as const;

export type EntriesSort = z.infer<typeof entriesSort>;
export type EntriesQuery = z.infer<typeof entriesQuery>;
export type ImportBatch = z.infer<typeof importBatch>;

export const logbookEndpoints = {
  'GET /logbook/entries': {
    summary:
      'Own log lines and posts, latest sighting first unless `sort` and `order` say otherwise; `from` and `to` both count',
    access: 'member',
    query: entriesQuery,
    response: pageOf(entry),
  },
  'GET /logbook/entries/:id': { summary: 'One own entry', access: 'member', params: byId, response: entry },
  'POST /logbook/entries': { summary: 'Add log lines; one whose id is there stays as it is', ...newEntries },
  'PUT /logbook/entries': { summary: 'Write or replace log lines', ...newEntries },
  'PATCH /logbook/entries/:id': {
    summary: 'Change some fields of a log line',
    access: 'member',
    params: byId,
    body: editOf(entryInput),
    limit: { count: 600, seconds: 60 },
  },
  'DELETE /logbook/entries/:id': { summary: 'Delete a log line', access: 'member', params: byId },
  'GET /logbook/totals': {
    summary: 'How much the own logbook holds',
    access: 'member',
    response: z.object({
      entries: z.number(),
      posts: z.number(),
      aircraft: z.number(),
      airports: z.number(),
      lastDay: day.nullable(),
    }),
  },
  'GET /logbook/export': {
    summary: 'Every entry with a registration, as CSV',
    access: 'member',
    query: z.object({ separator: z.enum([',', ';']).default(',') }),
    produces: 'text/csv',
    limit: { count: 20, seconds: 600 },
  },
  'GET /logbook/imports': {
    summary: 'The latest imports that can be undone',
    access: 'member',
    query: pageQuery,
    response: pageOf(
      z.object({ id, fileName: z.string(), createdAt: instant, entries: z.number(), photos: z.number() }),
    ),
  },
  'POST /logbook/imports/:id/entries': {
    summary: 'Add one batch of an import; entries that the logbook has are left out',
    access: 'member',
    params: byId,
    body: importBatch,
    response: z.object({ added: z.number() }),
    maxBodyBytes: MAX_BATCH_BYTES,
  },
  'DELETE /logbook/imports/:id': {
    summary: 'Undo an import, apart from what a later one holds too',
    access: 'member',
    params: byId,
  },
} satisfies Endpoints;

import { MAX_BODY_DEPTH, type Endpoint } from '@spotter/domain/api/endpoint';
import { ApiError } from '@spotter/domain/api/errors';
import type { HonoRequest } from 'hono';
import type { z } from 'zod';

/** Postgres stores neither NUL nor half a surrogate pair. */
function checkStorable(value: unknown, depth = 0) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new ApiError('invalid_input', 'A text holds a NUL or a broken Unicode character.');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth >= MAX_BODY_DEPTH) {
    throw new ApiError('invalid_input', `The body is nested deeper than ${MAX_BODY_DEPTH} levels.`);
  }
  for (const child of Object.values(value)) checkStorable(child, depth + 1);
}

const MAX_REPORTED_FAULTS = 20;

/** A refinement carries a code that forms translate, and no message of its own. */
const nameRefinement = (issue: z.core.$ZodRawIssue) =>
  issue.code === 'custom' ? (issue.params?.code as string | undefined)?.replaceAll('_', ' ') : undefined;

function parse(schema: z.ZodType, value: unknown, part: string) {
  checkStorable(value);
  const { data, error } = schema.safeParse(value, { error: nameRefinement });
  if (!error) return data;
  const faults = error.issues
    .slice(0, MAX_REPORTED_FAULTS)
    .map(({ path, message }) => [path.join('.') || part, message] as const);
  const message = faults.map(([field, fault]) => `${field}: ${fault}`).join('; ');
  throw new ApiError('invalid_input', message, Object.fromEntries(faults));
}

export const parseBody = <Schema extends z.ZodType>(schema: Schema, value: unknown) =>
  parse(schema, value, 'body') as z.output<Schema>;

function parseJson(text: string) {
  try {
    return JSON.parse(text || '{}') as unknown;
  } catch {
    throw new ApiError('invalid_input', 'The body is not valid JSON.');
  }
}

export function parseInput({ params, query, body }: Endpoint, request: HonoRequest, bodyText: string) {
  return {
    params: params && parse(params, request.param(), 'params'),
    query: query && parse(query, request.query(), 'query'),
    body: body && parse(body, parseJson(bodyText), 'body'),
  };
}

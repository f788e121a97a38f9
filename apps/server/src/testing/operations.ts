import { API_PATH, type Access } from '@spotter/domain/api/endpoint';
import type { JsonSchema } from './schema-values.ts';

interface Documented {
  'x-access': Access;
  parameters?: { name: string; in: 'path' | 'query'; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: { 'application/json': { schema: JsonSchema } } };
}

export interface Values {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function objectSchema({ parameters = [] }: Documented, place: 'path' | 'query'): JsonSchema {
  const here = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(here.map(({ name, schema }) => [name, schema])),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
}

const asText = (value: unknown) =>
  (typeof value === 'object' ? JSON.stringify(value) : String(value)).toWellFormed();

/** Every operation of the OpenAPI document that the server at `url` publishes. */
export async function documentedOperations(url: string) {
  const response = await fetch(`${url}${API_PATH}/openapi.json`);
  const { paths } = (await response.json()) as { paths: Record<string, Record<string, Documented>> };

  return Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([name, operation]) => {
      const method = name.toUpperCase();
      const body = operation.requestBody?.content['application/json'].schema;
      const properties = {
        path: objectSchema(operation, 'path'),
        query: objectSchema(operation, 'query'),
        ...(body && { body }),
      };

      function call({ path = {}, query = {}, body }: Values, token?: string) {
        const filled = template.replace(/\{(\w+)\}/g, (_, key: string) =>
          encodeURIComponent(asText(path[key])),
        );
        const search = new URLSearchParams(Object.entries(query).map(([key, value]) => [key, asText(value)]));
        return fetch(`${url}${API_PATH}${filled}?${search}`, {
          method,
          headers: token ? { authorization: `Bearer ${token}` } : {},
          body: JSON.stringify(body),
          redirect: 'manual',
        });
      }

      const schema: JsonSchema = { type: 'object', properties, required: Object.keys(properties) };
      return { name: `${method} ${template}`, method, access: operation['x-access'], schema, call };
    }),
  );
}

import { API_PATH, splitKey } from '@spotter/domain/api/endpoint';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import type { Route } from './implement.ts';

const errorBody = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      retryAfterSeconds: z.number().optional(),
    }),
  })
  .meta({ id: 'Error' });

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

function operationOf({ endpoint }: Route, path: string): ZodOpenApiOperationObject {
  const { summary, access, params, query, body, response, produces } = endpoint;
  const content = response ? json(response) : produces && { [produces]: {} };
  return {
    summary,
    tags: path.split('/').slice(1, 2),
    'x-access': access,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, content: json(body) },
    responses: {
      ...(content ? { 200: { description: 'The answer', content } } : { 204: { description: 'Done' } }),
      default: { description: 'A refusal or failure', content: json(errorBody) },
    },
  };
}

export function openApiDocument(routes: Route[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const { method, path } = splitKey(route.key);
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = { ...paths[template], [method.toLowerCase()]: operationOf(route, path) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Spotter API', version: '1' },
      servers: [{ url: API_PATH }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
      paths,
    },
    { allowEmptySchema: { pipe: true, transform: true, custom: true } },
  );
}

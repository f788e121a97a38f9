import type { endpoints } from './catalog.ts';
import { API_PATH, CHANGE_ID_HEADER, splitKey, type RequestOf, type ResponseOf } from './endpoint.ts';
import { ApiError, type ErrorBody } from './errors.ts';

type Catalog = typeof endpoints;
export type ApiKey = keyof Catalog;
export type ApiRequest<Key extends ApiKey> = RequestOf<Catalog[Key]>;
export type ApiResponse<Key extends ApiKey> = ResponseOf<Catalog[Key]>;

interface CallOptions {
  signal?: AbortSignal;
  /** Names one write, so that a repeat of it is refused with `already_made`. */
  changeId?: string;
}

type Arguments<Key extends ApiKey> =
  object extends ApiRequest<Key>
    ? [request?: ApiRequest<Key>, options?: CallOptions]
    : [request: ApiRequest<Key>, options?: CallOptions];

export type ApiClient = <Key extends ApiKey>(key: Key, ...rest: Arguments<Key>) => Promise<ApiResponse<Key>>;

interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Sends a request to a path below the server's address, with whatever credentials the caller has. */
export type Transport = (
  path: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal?: AbortSignal },
) => Promise<Response>;

function pathOf(template: string, { params = {}, query = {} }: RequestParts) {
  const path = template.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return `${API_PATH}${path}${search && `?${search}`}`;
}

async function refusalOf(response: Response) {
  const body = (await response.json().catch(() => null)) as Partial<ErrorBody> | null;
  // Without our error body, the answer came from a proxy or gateway in front of the API.
  if (!body?.error?.code) return new ApiError('unavailable', `The server answered ${response.status}.`);
  const { code, message, fields, retryAfterSeconds } = body.error;
  return Object.assign(new ApiError(code, message, fields), { retryAfterSeconds });
}

/** Only the catalog's types are imported, so a client carries no schema code. */
export function createApiClient(transport: Transport): ApiClient {
  return async (key, ...rest) => {
    const parts = (rest[0] ?? {}) as RequestParts;
    const { signal, changeId } = rest[1] ?? {};
    const { method, path } = splitKey(key);
    const response = await transport(pathOf(path, parts), {
      method,
      headers: {
        ...(parts.body !== undefined && { 'content-type': 'application/json' }),
        ...(changeId && { [CHANGE_ID_HEADER]: changeId }),
      },
      body: JSON.stringify(parts.body),
      signal,
    });
    if (!response.ok) throw await refusalOf(response);
    if (response.status === 204) return undefined as never;
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return (isJson ? response.json() : response) as never;
  };
}

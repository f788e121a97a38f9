import type { z } from 'zod';

/**
 * Who may call an endpoint. `account` is anyone signed in, also while suspended or awaiting deletion;
 * `member` is an account in good standing.
 */
export type Access = 'public' | 'account' | 'member' | 'moderator' | 'admin';

export interface RateLimit {
  count: number;
  seconds: number;
}

export interface Endpoint {
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON answer. Without it and without `produces`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** Per caller. Writes have `DEFAULT_WRITE_LIMIT` unless they name their own. */
  limit?: RateLimit;
  maxBodyBytes?: number;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type EndpointKey = `${Method} /${string}`;
export type Endpoints = Record<EndpointKey, Endpoint>;

export const API_PATH = '/functions/v1/api';
/** A write that carries this header is made once, however often it arrives. */
export const CHANGE_ID_HEADER = 'change-id';
export const DEFAULT_WRITE_LIMIT: RateLimit = { count: 120, seconds: 60 };
export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
export const MAX_BODY_DEPTH = 16;

type Part = 'params' | 'query' | 'body';
type Sent<E> = { [P in Part & keyof E]: z.input<E[P]> };
type MayBeLeftOut<T> = { [P in keyof T]: object extends T[P] ? P : never }[keyof T];

/** What a caller sends. A part whose fields are all optional can be left out. */
export type RequestOf<E> = Omit<Sent<E>, MayBeLeftOut<Sent<E>>> & Partial<Sent<E>>;
/** What a handler receives, once it is checked. */
export type InputOf<E> = { [P in Part & keyof E]: z.output<E[P]> };
export type ResponseOf<E> = E extends { response: infer Schema }
  ? z.output<Schema>
  : E extends { produces: string }
    ? Response
    : undefined;

export function splitKey(key: EndpointKey) {
  const [method, path] = key.split(' ');
  return { method: method as Method, path: path as string };
}

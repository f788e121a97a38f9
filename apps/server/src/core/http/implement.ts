import type { Role } from '@spotter/domain/account/member';
import type { Endpoint, EndpointKey, Endpoints, InputOf, ResponseOf } from '@spotter/domain/api/endpoint';
import type { Context } from '../context.ts';
import type { Statement } from '../database/prepared.ts';
import type { Streamed } from './streamed.ts';

export interface Member {
  id: string;
  role: Role;
  premium: boolean;
}

/** A signed-in request. `db` is a transaction with the member's rights, so row security applies. */
export interface Scope extends Pick<Context, 'settings' | 'db' | 'use' | 'log'> {
  member: Member;
  now: Date;
}

/** A request with no member. The handler itself must guard what it does with `context.db`. */
interface PublicScope {
  context: Context;
  request: Request;
}

export class AfterCommit<Result> {
  readonly run: (context: Context) => Promise<Result>;

  constructor(run: (context: Context) => Promise<Result>) {
    this.run = run;
  }
}

/** Commits the member's transaction, then goes on with the server's own rights and answers with the result. */
export const afterCommit = <Result>(run: (context: Context) => Promise<Result>) => new AfterCommit(run);

interface SingleRead<Input, Row, Result> {
  read(input: Input): Statement<Row>;
  answer(input: Input & Pick<Context, 'use'>, rows: Row[]): Result;
}

/** In place of a handler, for a busy route that is one reading statement: it takes one round trip, not three. */
export const singleRead = <Input, Row, Result>(
  read: (input: Input) => Statement<Row>,
  answer: (input: Input & Pick<Context, 'use'>, rows: Row[]) => Result,
): SingleRead<Input, Row, Result> => ({ read, answer });

type Answer<E> =
  undefined extends ResponseOf<E>
    ? unknown
    : ResponseOf<E> | AfterCommit<ResponseOf<E>> | (E extends { produces: string } ? Streamed : never);
type Handler<E> =
  | ((
      input: InputOf<E> & (E extends { access: 'public' } ? PublicScope : Scope),
    ) => Answer<E> | Promise<Answer<E>>)
  | (E extends { access: 'public' } ? never : SingleRead<InputOf<E>, unknown, ResponseOf<E>>);

export type RunHandler = (input: object) => unknown;

export interface Route {
  key: EndpointKey;
  endpoint: Endpoint;
  handler: RunHandler | SingleRead<object, unknown, unknown>;
}

export function implement<All extends Endpoints>(
  endpoints: All,
  handlers: { [Key in keyof All]: Handler<All[Key]> },
): Route[] {
  return Object.entries(endpoints).map(([key, endpoint]) => ({
    key: key as EndpointKey,
    endpoint,
    handler: handlers[key as keyof All] as Route['handler'],
  }));
}

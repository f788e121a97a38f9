import type { MemberSummary } from '../account/member.ts';
import type { ApiKey, ApiRequest, ApiResponse } from './client.ts';
import type { Identified, Patch, Records } from './records.ts';

export type ReadKey = Extract<ApiKey, `GET ${string}`>;
export type WriteKey = Exclude<ApiKey, ReadKey>;

type Area<Key> = Key extends `GET /${infer First}/${string}` ? `GET /${First}/*` : never;
/** One reading endpoint, all at and below a path (`GET /archive/*`), or all there are. */
export type Views = ReadKey | Area<ReadKey> | '*';

export const covers = (views: Views, key: string) =>
  views.endsWith('*') ? `${key}/`.startsWith(views.slice(0, -1)) : views === key;

export interface Circumstances<Answer> {
  /** Missing until the write is sent, and whenever the answer was lost or went to another tab. */
  answer?: Answer;
  me: MemberSummary;
  /** When the member made the change. */
  at: string;
  /** A record as the device showed it before this write. */
  known<Item extends Identified>(records: Records<Item>, id: string): Item | undefined;
  allKnown<Item extends Identified>(records: Records<Item>): Item[];
}

/** What a write does to the data. These files hold no schemas, because the app loads all of them at its start. */
export interface Change<Key extends WriteKey> {
  /** Answers that are read again once it is sent. */
  outdates: readonly Views[];
  /** What the device can work out itself. It lies over the answers while the write waits, and stays once it is sent. */
  shows?(request: ApiRequest<Key>, circumstances: Circumstances<ApiResponse<Key>>): Patch[];
  /** Makes it wait in the outbox. Writes that bear on each other share a lane, which keeps their order. */
  lane?(request: ApiRequest<Key>): string;
  /** It replaces whatever still waits in its lane, as a switch does. */
  latestOnly?: true;
}

/** One entry for each write among a feature's endpoints. */
export type Changes<Endpoints> = { [Key in keyof Endpoints & WriteKey]: Change<Key> };

/** For a write that changes nothing which the member's own app shows. */
export const NOTHING = { outdates: [] } as const;

import { endpoints } from '@spotter/domain/api/catalog';
import type { Endpoints } from '@spotter/domain/api/endpoint';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

/** Whether an answer that another build has stored is one that this build's screens can read. */
export function hasTodaysShape([key, kind]: QueryKey, data: unknown) {
  const schema = (endpoints as Endpoints)[key as keyof Endpoints]?.response;
  const answers = kind === 'pages' ? (data as InfiniteData<unknown>).pages : [data];
  return answers.every((answer) => schema?.safeParse(answer).success);
}

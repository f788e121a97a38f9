import { registrationKey } from '@spotter/domain/aircraft/registration';
import { API_PATH } from '@spotter/domain/api/endpoint';
import type { AircraftPicture } from '@spotter/domain/pictures/endpoints';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Scope } from '../../core/http/implement.ts';
import { fetchesPhotos } from '../../services/pictures/source.ts';
import { pictureLink } from '../attachments/index.ts';

type Reader = Pick<Context, 'db' | 'use' | 'settings'>;

interface Found extends Pick<AircraftPicture, 'author' | 'takenOn' | 'livery' | 'origin'> {
  key: string;
  fileId: string | null;
}

export const photoFolder = (id: string) => `commons/${id}/`;

/** Gives the keys for which a search is under way. */
export async function wantPhotos({ db, settings }: Reader, keys: string[]) {
  if (keys.length === 0 || !fetchesPhotos(settings)) return [];
  const { searching } = await db
    .selectNoFrom(sql<string[]>`private.want_photos(${keys}::text[])`.as('searching'))
    .executeTakeFirstOrThrow();
  return searching;
}

export async function findPictures(reader: Scope, subjects: [registration: string, day?: string][]) {
  const days = subjects.map(([, day]) => day ?? berlinDayOf(reader.now));
  const keys = subjects.map(([registration]) => registrationKey(registration));
  // Under row security only plain values bound an index scan, so the offset keeps the spans apart.
  const { rows } = await sql<Found>`
    select key, file_id, author, taken_on, origin, (select name from private.livery_on(key, day)) as livery
    from unnest(${keys}::text[], ${days}::date[]) with ordinality as asked (key, day, position)
    cross join private.days_in_paint_of(key, day) as days
    left join lateral (
      (
        select (media -> 0 ->> 'id')::uuid as file_id, display_name as author, taken_at::date as taken_on,
          jsonb_build_object('postId', post.id) as origin, 1 as rank
        from (
          select lower(span)::timestamp as begins, coalesce(upper(span), 'infinity')::timestamp as ends from unnest(days) as span offset 0
        ) as spans, lateral (
          select * from public.posts
          where registration_key = key and listed and media -> 0 ->> 'kind' = 'image'
            and taken_at >= begins and taken_at < ends
          order by taken_at desc, published_at desc limit 1
        ) as post join public.profiles on profiles.id = author_id
      )
      union all
      select id, author, taken_on, jsonb_build_object('licence', licence, 'pageUrl', page_url), 2
      from public.commons_photos where registration_key = key and days @> taken_on
      order by rank, taken_on desc limit 1
    ) as photo on true
    order by position
  `.execute(reader.db);

  const isPosted = ({ fileId, origin }: Found) => fileId !== null && 'postId' in origin;
  const searching = await wantPhotos(
    reader,
    rows.filter((row) => !isPosted(row)).map(({ key }) => key),
  );
  return rows.map((row) => {
    const { key, fileId, ...facts } = row;
    if (!fileId) return { picture: null, searching: searching.includes(key) };
    const link = (size: 'thumb' | 'feed') =>
      (isPosted(row) && pictureLink(reader, fileId, size)) ||
      `${reader.settings.PUBLIC_URL}${API_PATH}/commons-photos/${fileId}/${size}`;
    return { picture: { ...facts, thumbUrl: link('thumb'), url: link('feed') }, searching: false };
  });
}

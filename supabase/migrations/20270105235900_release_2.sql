-- Written by `npm run db:migration` from supabase/schemas.

SET local check_function_bodies = off;

DROP INDEX "public"."airports_iata_idx";

ALTER TABLE "public"."airports"
  DROP CONSTRAINT "airports_iata_check";

ALTER TABLE "public"."log_entries"
  DROP CONSTRAINT "log_entries_airport_check";

ALTER TABLE "public"."profiles"
  DROP CONSTRAINT "profiles_home_airport_check";

ALTER TABLE "public"."runway_habits"
  DROP CONSTRAINT "runway_habits_airport_check";

DROP FUNCTION "private"."alert_copy"(text, private.alert_flights, text, text);

DROP VIEW "private"."alert_flights";

CREATE TABLE "private"."shipped_rows" (
  "list"    text  NOT NULL,
  "key"     text  NOT NULL,
  "shipped" jsonb,
  CONSTRAINT "shipped_rows_pkey" PRIMARY KEY (list, key)
);

ALTER TABLE "private"."shipped_rows"
  ENABLE ROW LEVEL SECURITY;

CREATE TABLE "public"."legs" (
  "id"               bigint                   GENERATED ALWAYS AS IDENTITY NOT NULL,
  "registration"     text                     NOT NULL,
  CONSTRAINT "legs_pkey" PRIMARY KEY (id),
  "registration_key" text                     GENERATED ALWAYS AS (private.registration_key(registration)) STORED NOT NULL,
  "type_icao"        text,
  "callsign"         text,
  "flight_no"        text,
  "from_airport"     text,
  "to_airport"       text,
  "take_off"         timestamp with time zone,
  "landing"          timestamp with time zone,
  "take_off_runway"  text,
  "landing_runway"   text,
  "first_at"         timestamp with time zone GENERATED ALWAYS AS (COALESCE(take_off, landing)) STORED NOT NULL,
  CONSTRAINT "legs_check" CHECK ((landing >= take_off)),
  CONSTRAINT "legs_registration_key_first_at_key" UNIQUE (registration_key, first_at)
);

ALTER TABLE "public"."legs"
  ENABLE ROW LEVEL SECURITY;

REVOKE ALL ON TABLE "public"."legs" FROM "anon", "service_role";

ALTER TABLE "public"."aircraft"
  ADD COLUMN "owner" text;

ALTER TABLE "public"."airports"
  ADD COLUMN "elevation_feet" integer NOT NULL DEFAULT 0;

ALTER TABLE "public"."airports"
  ADD COLUMN "watched" boolean NOT NULL DEFAULT false;

ALTER TABLE "public"."attachments"
  ADD COLUMN "upload_session" text;

ALTER TABLE "public"."liveries"
  ADD COLUMN "extent" text;

ALTER TABLE "public"."liveries"
  ADD COLUMN "listed_on" text;

ALTER TABLE "public"."sightings"
  ADD COLUMN "diverted_from" text;

ALTER TABLE "public"."sightings"
  ADD COLUMN "certainty" text NOT NULL DEFAULT 'confirmed'::text;

ALTER TABLE "public"."sightings"
  ADD COLUMN "reason" jsonb;

REVOKE ALL ON SEQUENCE "public"."legs_id_seq" FROM "anon";

REVOKE ALL ON SEQUENCE "public"."legs_id_seq" FROM "authenticated";

REVOKE ALL ON SEQUENCE "public"."legs_id_seq" FROM "service_role";

CREATE OR REPLACE FUNCTION private.airport_near (
  at_lat double precision,
  at_lng double precision
)
  RETURNS text
  LANGUAGE sql
  STABLE
  SET search_path TO ''
  AS $function$
  select code from public.airports
  where not closed and lat between at_lat - 0.23 and at_lat + 0.23
    and private.metres_apart(lat, lng, at_lat, at_lng) <= 25000
  order by private.metres_apart(lat, lng, at_lat, at_lng) / size
  limit 1
$function$;

CREATE OR REPLACE FUNCTION private.find_trip_movements (
  only_trip uuid
)
  RETURNS void
  LANGUAGE plpgsql
  SECURITY DEFINER
  SET search_path TO ''
  AS $function$
declare
  moment timestamptz := private.now();
  news record;
begin
  for news in
    with near as materialized (
      select trips.*, origin.time_zone,
        -- For a board that does not say when an arrival left: a jet takes eight minutes for a degree of the globe.
        interval '30 minutes' + interval '8 minutes' * acosd(least(1,
          sind(origin.lat) * sind(goal.lat) + cosd(origin.lat) * cosd(goal.lat) * cosd(origin.lng - goal.lng)
        )) as flight_time
      from public.trips
      join public.airports as origin on origin.code = from_airport
      join public.airports as goal on goal.code = to_airport
      where day between moment::date - 3 and moment::date + 3 and moderation in ('visible', 'cleared')
        and (only_trip is null or trips.id = only_trip)
    ), found as (
      select distinct on (near.id, s.direction)
        near.id, s.direction, s.id as sighting_id, s.airport, s.expected_at, s.registration, s.registration_key, s.type_icao
      from near
      cross join unnest(array[near.flight_no, near.callsign]) as wanted (number)
      join (
        select sightings.*, number from public.sightings, unnest(codeshares || flight_no || callsign) as number
        where expected_at > moment - interval '2 days'
      ) as s using (number)
      where s.airport = case s.direction when 'dep' then from_airport else to_airport end
        and day = (
          case s.direction
            when 'dep' then s.scheduled_at
            else coalesce(s.far_at - (s.expected_at - s.scheduled_at), s.scheduled_at - flight_time)
          end at time zone near.time_zone
        )::date
      order by near.id, s.direction, s.status in ('cancelled', 'diverted'), s.scheduled_at
    ), kept as (
      insert into public.trip_movements as known select * from found
      on conflict (trip_id, direction) do update
      set (sighting_id, airport, expected_at, registration, registration_key, type_icao) = (
        excluded.sighting_id, excluded.airport, excluded.expected_at, excluded.registration, excluded.registration_key, excluded.type_icao
      )
      where known is distinct from excluded
      returning *
    )
    select trip_id, traveller_id, flight_no, registration from kept join near on near.id = trip_id
    where registration is not null and expected_at > moment and only_trip is null
  loop
    perform private.notify(
      array[news.traveller_id], 'trips', '/trip/' || news.trip_id,
      jsonb_build_object(
        'de', jsonb_build_object('title', 'Dein Flug ' || news.flight_no, 'body', 'Geplant ist ' || news.registration || '.'),
        'en', jsonb_build_object('title', 'Your flight ' || news.flight_no, 'body', news.registration || ' is planned for it.')
      ),
      null, concat('trip-aircraft:', news.trip_id, news.registration)
    );
  end loop;
end $function$;

CREATE OR REPLACE FUNCTION private.livery_on (
  aircraft_key text,
  day          date
)
  RETURNS SETOF public.liveries
  LANGUAGE sql
  STABLE
  PARALLEL SAFE
  SET search_path TO ''
  AS $function$
  select * from public.liveries l
  where l.registration_key = aircraft_key and l.state = 'verified'
    and (l.starts_on is null or l.starts_on <= day) and (l.ends_on is null or l.ends_on >= day)
  order by l.starts_on desc nulls last, l.ends_on nulls last
  limit 1
$function$;

CREATE OR REPLACE FUNCTION private.remove_attachment_files()
  RETURNS TRIGGER
  LANGUAGE plpgsql
  SECURITY DEFINER
  SET search_path TO ''
  AS $function$
begin
  -- Once more when every upload URL has expired and every running job has ended.
  perform private.enqueue(
    'attachments.remove',
    jsonb_build_object('id', old.id, 'folder', old.folder, 'session', old.upload_session),
    private.now() + pause
  )
  from unnest('{0,2 hours}'::interval[]) as pause;
  return null;
end $function$;

CREATE OR REPLACE FUNCTION private.search_words (
  words text
)
  RETURNS text
  LANGUAGE sql
  IMMUTABLE
  PARALLEL SAFE
  SET search_path TO ''
RETURN (' '::text || btrim(regexp_replace(private.fold_german(words), '[^a-z0-9]+'::text, ' '::text, 'g'::text)));

ALTER TABLE "public"."aircraft"
  ADD CONSTRAINT "aircraft_owner_check" CHECK ((owner = ANY (ARRAY['state'::text, 'private'::text])));

ALTER TABLE "public"."airports"
  ADD CONSTRAINT "airports_code_check" CHECK ((code ~ '^[A-Z]{3,4}$'::text));

ALTER TABLE "public"."liveries"
  ADD CONSTRAINT "liveries_extent_check" CHECK ((extent = ANY (ARRAY['full'::text, 'sticker'::text])));

ALTER TABLE "public"."liveries"
  ADD CONSTRAINT "liveries_listed_on_check" CHECK ((listed_on ~ '^\d{4}-\d\d(-\d\d)?$'::text));

ALTER TABLE "public"."log_entries"
  ADD CONSTRAINT "log_entries_airport_check" CHECK ((airport ~ '^[A-Z]{3,4}$'::text));

ALTER TABLE "public"."profiles"
  ADD CONSTRAINT "profiles_home_airport_check" CHECK ((home_airport ~ '^[A-Z]{3,4}$'::text));

ALTER TABLE "public"."runway_habits"
  ADD CONSTRAINT "runway_habits_airport_check" CHECK ((airport ~ '^[A-Z]{3,4}$'::text));

ALTER TABLE "public"."sightings"
  ADD CONSTRAINT "sightings_certainty_check" CHECK ((certainty = ANY (ARRAY['confirmed'::text, 'likely'::text, 'tip'::text])));

CREATE VIEW "private"."alert_flights" AS  SELECT sightings.id,
    sightings.airport,
    sightings.direction,
    sightings.scheduled_at,
    sightings.expected_at,
    sightings.flight_no,
    sightings.registration,
    worn.livery,
    sightings.inferred,
    COALESCE(sightings.type_icao, sightings.type_name) AS type,
    COALESCE(sightings.airline_icao, sightings.airline_name) AS airline,
    concat(sightings.registration, '/', COALESCE(sightings.type_icao, sightings.type_name)) AS aircraft,
        CASE
            WHEN (sightings.status = ANY (ARRAY['cancelled'::public.flight_status, 'diverted'::public.flight_status])) THEN
            CASE
                WHEN (sightings.inferred AND (sightings.certainty <> 'confirmed'::text)) THEN 'unlikely'::text
                ELSE (sightings.status)::text
            END
            ELSE NULL::text
        END AS withdrawal,
    ((sightings.expected_at < ( SELECT private.now() AS now)) OR (sightings.status = ANY (ARRAY['landed'::public.flight_status, 'departed'::public.flight_status]))) AS passed,
        CASE
            WHEN (worn.livery IS NULL) THEN sightings.match_keys
            ELSE (sightings.match_keys || private.match_key('livery'::text, ''::text))
        END AS keys
   FROM public.sightings,
    LATERAL ( SELECT
                CASE
                    WHEN (EXISTS ( SELECT
                       FROM public.liveries
                      WHERE (liveries.registration_key = sightings.registration_key))) THEN ( SELECT livery_on.name
                       FROM private.livery_on(sightings.registration_key, ((sightings.expected_at AT TIME ZONE 'Europe/Berlin'::text))::date) livery_on(id, registration, registration_key, name, kind, extent, listed_on, airline, type, starts_on, ends_on, state, ends_livery_id, evidence, proposed_by, search, created_at))
                    ELSE NULL::text
                END AS "case") worn(livery);

CREATE OR REPLACE FUNCTION private.alert_copy (
  change            text,
  flight            private.alert_flights,
  told_registration text                  DEFAULT NULL::text,
  told_type         text                  DEFAULT NULL::text
)
  RETURNS json
  LANGUAGE sql
  STABLE
  PARALLEL SAFE
  SET search_path TO ''
RETURN
  json_strip_nulls(json_build_object('change', change, 'sightingId', (flight).id, 'flightNo', (flight).flight_no, 'airline', (flight).airline, 'airport', (flight).airport,
  'direction',
  (flight).direction,
  'scheduledAt',
  (flight).scheduled_at,
  'expectedAt',
  (flight).expected_at,
  'inferred',
  NULLIF((flight).inferred, false),
  'registration',
  CASE WHEN (change = 'swapped'::text) THEN told_registration ELSE (flight).registration END,
  'type',
  CASE WHEN (change = 'swapped'::text) THEN told_type ELSE (flight).type END,
  'livery',
  CASE WHEN (change <> 'swapped'::text) THEN (flight).livery ELSE NULL::text END,
  'replacement', CASE WHEN (change = 'swapped'::text) THEN COALESCE(NULLIF((flight).registration, told_registration), (flight).type) ELSE NULL::text END));

CREATE INDEX aircraft_icao24_idx ON public.aircraft USING btree (icao24);

CREATE INDEX airports_code_idx ON public.airports USING btree (code)
  WHERE scanned;

CREATE INDEX attachments_arriving ON public.attachments USING btree (folder)
  WHERE ((status = 'uploading'::text) AND (upload_session IS NOT NULL));

CREATE POLICY "take_back" ON "public"."attachments"
  FOR DELETE
  TO "authenticated"
  USING (((owner_id = ( SELECT auth.uid() AS uid)) AND (post_id IS NULL) AND (uses = 0)));

CREATE POLICY "read" ON "public"."legs"
  FOR SELECT
  TO "authenticated"
  USING (true);

REVOKE ALL ON TABLE "public"."legs" FROM "authenticated";

GRANT SELECT ON TABLE "public"."legs" TO "authenticated";

CREATE INDEX legs_first_at_idx ON public.legs USING btree (first_at);

CREATE INDEX legs_from_airport_take_off_idx ON public.legs USING btree (from_airport, take_off);

CREATE INDEX legs_to_airport_landing_idx ON public.legs USING btree (to_airport, landing);

CREATE INDEX legs_registration_key_landing_idx ON public.legs USING btree (registration_key, landing);

delete from private.data_catalogue where table_name not in ('private.alert_deliveries', 'private.data_catalogue', 'private.erasures', 'private.held_alerts', 'private.job_requests', 'private.push_devices', 'private.rate_counters', 'private.reportables', 'private.shipped_rows', 'public.aircraft', 'public.aircraft_types', 'public.airlines', 'public.airport_weather', 'public.airports', 'public.alert_rules', 'public.attachments', 'public.blocks', 'public.check_ins', 'public.comments', 'public.conversation_members', 'public.conversations', 'public.data_exports', 'public.entitlements', 'public.events', 'public.flight_source_health', 'public.forum_categories', 'public.friendships', 'public.highlights', 'public.house_ads', 'public.legs', 'public.live_locations', 'public.liveries', 'public.log_cells', 'public.log_entries', 'public.log_imports', 'public.log_totals', 'public.logged_aircraft', 'public.lounge_items', 'public.lounge_shows', 'public.messages', 'public.moderation_cases', 'public.notification_settings', 'public.notifications', 'public.onboarding_marks', 'public.place_imports', 'public.place_prices', 'public.places', 'public.poll_votes', 'public.polls', 'public.post_likes', 'public.post_locations', 'public.posts', 'public.profiles', 'public.replies', 'public.reports', 'public.routes', 'public.rsvps', 'public.runway_habits', 'public.runways', 'public.scan_state', 'public.sightings', 'public.spot_ratings', 'public.spots', 'public.spotter_questions', 'public.staff_actions', 'public.stream_reminders', 'public.streams', 'public.thread_upvotes', 'public.threads', 'public.trip_movements', 'public.trips');

insert into private.data_catalogue (table_name, member_rows) values
  ('private.alert_deliveries', 'user_id = $1'),
  ('private.data_catalogue', null),
  ('private.erasures', null),
  ('private.held_alerts', 'user_id = $1'),
  ('private.job_requests', null),
  ('private.push_devices', 'user_id = $1'),
  ('private.rate_counters', 'caller = $1::text'),
  ('private.reportables', null),
  ('private.shipped_rows', null),
  ('public.aircraft', null),
  ('public.aircraft_types', null),
  ('public.airlines', null),
  ('public.airport_weather', null),
  ('public.airports', null),
  ('public.alert_rules', 'user_id = $1'),
  ('public.attachments', 'owner_id = $1'),
  ('public.blocks', 'blocker_id = $1'),
  ('public.check_ins', 'user_id = $1'),
  ('public.comments', 'author_id = $1'),
  ('public.conversation_members', 'member_id = $1'),
  ('public.conversations', 'id in (select conversation_id from public.conversation_members where member_id = $1)'),
  ('public.data_exports', 'member_id = $1'),
  ('public.entitlements', 'user_id = $1'),
  ('public.events', 'author_id = $1'),
  ('public.flight_source_health', null),
  ('public.forum_categories', null),
  ('public.friendships', '$1 in (requester_id, addressee_id)'),
  ('public.highlights', null),
  ('public.house_ads', null),
  ('public.legs', null),
  ('public.live_locations', 'user_id = $1'),
  ('public.liveries', 'proposed_by = $1'),
  ('public.log_cells', 'member_id = $1'),
  ('public.log_entries', 'member_id = $1'),
  ('public.log_imports', 'member_id = $1'),
  ('public.log_totals', 'member_id = $1'),
  ('public.logged_aircraft', 'member_id = $1'),
  ('public.lounge_items', 'author_id = $1'),
  ('public.lounge_shows', null),
  ('public.messages', 'author_id = $1'),
  ('public.moderation_cases', 'author_id = $1 and state <> ''visible'''),
  ('public.notification_settings', 'user_id = $1'),
  ('public.notifications', 'user_id = $1'),
  ('public.onboarding_marks', 'user_id = $1'),
  ('public.place_imports', null),
  ('public.place_prices', 'author_id = $1'),
  ('public.places', null),
  ('public.poll_votes', 'member_id = $1'),
  ('public.polls', 'author_id = $1'),
  ('public.post_likes', 'user_id = $1'),
  ('public.post_locations', 'author_id = $1'),
  ('public.posts', 'author_id = $1'),
  ('public.profiles', 'id = $1'),
  ('public.replies', 'author_id = $1'),
  ('public.reports', 'reporter_id = $1'),
  ('public.routes', null),
  ('public.rsvps', 'member_id = $1'),
  ('public.runway_habits', null),
  ('public.runways', null),
  ('public.scan_state', null),
  ('public.sightings', null),
  ('public.spot_ratings', 'user_id = $1'),
  ('public.spots', 'creator_id = $1'),
  ('public.spotter_questions', 'member_id = $1'),
  ('public.staff_actions', 'actor_id = $1 or target = $1::text'),
  ('public.stream_reminders', 'member_id = $1'),
  ('public.streams', null),
  ('public.thread_upvotes', 'member_id = $1'),
  ('public.threads', 'author_id = $1'),
  ('public.trip_movements', 'trip_id in (select id from public.trips where traveller_id = $1)'),
  ('public.trips', 'traveller_id = $1')
on conflict (table_name) do update set table_name = excluded.table_name, member_rows = excluded.member_rows;

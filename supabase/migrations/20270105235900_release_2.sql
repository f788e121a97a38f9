-- Written by `npm run db:migration` from supabase/schemas.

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

REVOKE ALL ON SEQUENCE "public"."legs_id_seq" FROM "anon";

REVOKE ALL ON SEQUENCE "public"."legs_id_seq" FROM "authenticated";

REVOKE ALL ON SEQUENCE "public"."legs_id_seq" FROM "service_role";

ALTER TABLE "public"."aircraft"
  ADD CONSTRAINT "aircraft_owner_check" CHECK ((owner = ANY (ARRAY['state'::text, 'private'::text])));

CREATE INDEX aircraft_icao24_idx ON public.aircraft USING btree (icao24);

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

delete from private.data_catalogue where table_name not in ('private.alert_deliveries', 'private.data_catalogue', 'private.erasures', 'private.held_alerts', 'private.job_requests', 'private.push_devices', 'private.rate_counters', 'private.reportables', 'public.aircraft', 'public.aircraft_types', 'public.airlines', 'public.airport_weather', 'public.airports', 'public.alert_rules', 'public.attachments', 'public.blocks', 'public.check_ins', 'public.comments', 'public.conversation_members', 'public.conversations', 'public.data_exports', 'public.entitlements', 'public.events', 'public.flight_source_health', 'public.forum_categories', 'public.friendships', 'public.highlights', 'public.house_ads', 'public.legs', 'public.live_locations', 'public.liveries', 'public.log_cells', 'public.log_entries', 'public.log_imports', 'public.log_totals', 'public.logged_aircraft', 'public.lounge_items', 'public.lounge_shows', 'public.messages', 'public.moderation_cases', 'public.notification_settings', 'public.notifications', 'public.onboarding_marks', 'public.place_imports', 'public.place_prices', 'public.places', 'public.poll_votes', 'public.polls', 'public.post_likes', 'public.post_locations', 'public.posts', 'public.profiles', 'public.replies', 'public.reports', 'public.routes', 'public.rsvps', 'public.runway_habits', 'public.runways', 'public.scan_state', 'public.sightings', 'public.spot_ratings', 'public.spots', 'public.spotter_questions', 'public.staff_actions', 'public.stream_reminders', 'public.streams', 'public.thread_upvotes', 'public.threads', 'public.trip_movements', 'public.trips');

insert into private.data_catalogue (table_name, member_rows) values
  ('private.alert_deliveries', 'user_id = $1'),
  ('private.data_catalogue', null),
  ('private.erasures', null),
  ('private.held_alerts', 'user_id = $1'),
  ('private.job_requests', null),
  ('private.push_devices', 'user_id = $1'),
  ('private.rate_counters', 'caller = $1::text'),
  ('private.reportables', null),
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

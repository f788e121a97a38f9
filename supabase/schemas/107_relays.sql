-- A Telegram channel or a Discord webhook that gets an airport's highlights and tips. It holds no address: the worker
-- builds one on the vendor's own host from these parts.
create table public.relays (
  id uuid primary key,
  airport text not null references public.airports on delete cascade,
  language text not null check (language in ('de', 'en')),
  vendor text not null check (vendor in ('telegram', 'discord')),
  -- The chat, or the webhook's id.
  target text not null check (target ~ '^(@\w{4,32}|-?\d{1,20})$'),
  -- No member can read it back, nor an admin.
  token text not null check (token ~ '^[\w:-]{20,200}$'),
  sent_at timestamptz,
  problem text check (problem in ('refused', 'unreachable')),
  due_at timestamptz not null default private.now(),
  constraint one_relay_per_target unique (airport, vendor, target)
);

call private.declare_shared_data('public.relays');
grant delete, select (id, airport, language, vendor, target, sent_at, problem),
  insert (id, airport, language, vendor, target, token) on public.relays to authenticated;
create policy admins on public.relays to authenticated using ((select private.is_admin()));

create table private.relay_messages (
  relay_id uuid not null references public.relays on delete cascade,
  -- A tip or a sighting.
  subject_id uuid not null,
  is_tip boolean not null,
  expected_at timestamptz not null,
  -- The vendor's id. Null where its answer was lost, so that the message may or may not be there.
  message_id text,
  -- Of what the message says now, which is not kept: a note must not outlive its tip.
  digest text not null,
  primary key (relay_id, subject_id)
);

call private.declare_shared_data('private.relay_messages');

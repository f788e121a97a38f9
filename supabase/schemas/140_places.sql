create type public.place_category as enum ('parking', 'fuel', 'restroom', 'bakery', 'snack');

-- Written only by the worker, from the sources. An id stays the same from one import to the next.
create table public.places (
  id uuid primary key default gen_random_uuid(),
  airport text not null,
  source text not null,
  source_id text not null,
  category public.place_category not null,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  hours text,
  -- The coming days' opening times, worked out ahead so that reading a place needs no parser.
  schedule jsonb,
  fee boolean,
  charge text,
  fee_rules text,
  customers_only boolean not null default false,
  fuel jsonb,
  updated_at timestamptz not null,
  unique (airport, source, source_id)
);

create table public.place_imports (
  airport text not null,
  source text not null,
  -- Null until the first attempt has ended.
  failed boolean,
  -- The source is not asked again before this.
  due_at timestamptz not null,
  primary key (airport, source)
);

call private.declare_shared_data('public.places');
call private.declare_shared_data('public.place_imports');
grant select on public.places, public.place_imports to authenticated;
create policy read on public.places for select to authenticated using (true);
create policy read on public.place_imports for select to authenticated using (true);

create table public.place_prices (
  id uuid primary key,
  place_id uuid not null references public.places on delete cascade,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  label text not null check (length(label) between 1 and 40),
  cents integer not null check (cents between 0 and 99999),
  currency text not null check (currency in ('EUR', 'CHF')),
  moderation public.moderation_state not null default 'visible',
  updated_at timestamptz not null default private.now()
);
create index on public.place_prices (place_id, updated_at desc);
create index on public.place_prices (author_id);

call private.declare_member_data('public.place_prices', 'author_id = $1');
call private.declare_reportable('place_price', 'public.place_prices', 'author_id', 'label', $$'/map?layer=places'$$);

grant select, delete, insert (id, place_id, label, cents, currency), update (label, cents, currency, updated_at)
  on public.place_prices to authenticated;
create policy read on public.place_prices for select to authenticated using (
  author_id = (select auth.uid())
  or (select private.is_moderator())
  or (moderation in ('visible', 'cleared') and author_id <> all ((select private.unseen_members())::uuid[]))
);
create policy add on public.place_prices for insert to authenticated with check (author_id = (select auth.uid()));
create policy change on public.place_prices for update to authenticated
  using (author_id = (select auth.uid())) with check (updated_at = (select private.now()));
create policy remove on public.place_prices for delete to authenticated using (author_id = (select auth.uid()));

-- Errors of the app, counted by kind. No row says who met one.
create table public.crashes (
  -- A hash of the report.
  id text primary key,
  report jsonb not null,
  count integer not null default 1,
  first_at timestamptz not null default private.now(),
  last_at timestamptz not null default private.now()
);

call private.declare_shared_data('public.crashes');
grant select on public.crashes to authenticated;
create policy read on public.crashes for select to authenticated using ((select private.is_admin()));

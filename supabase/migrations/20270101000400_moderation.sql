create type public.report_reason as enum ('spam', 'abuse', 'privacy', 'copyright', 'illegal', 'other');

create table public.reports (
  target_type text not null references private.reportables,
  target_id uuid not null,
  reporter_id uuid not null default auth.uid() references public.profiles on delete cascade,
  reason public.report_reason not null,
  note text not null default '' check (length(note) <= 1000),
  created_at timestamptz not null default private.now(),
  primary key (target_type, target_id, reporter_id)
);
create index on public.reports (reporter_id);

call private.declare_member_data('public.reports', 'reporter_id = $1');
grant select, insert (target_type, target_id, reason, note) on public.reports to authenticated;
create policy own on public.reports to authenticated using (reporter_id = (select auth.uid()));

-- Last week's forecasts at the leads that are scored, told or not, so that the threshold can move either way.
create table public.scored_forecasts (
  expected_at timestamptz not null,
  registration text not null,
  airport text not null,
  direction public.flight_direction not null,
  lead_hours integer not null,
  chance double precision not null,
  told boolean not null,
  -- Null until its time is well past.
  came_true boolean,
  primary key (expected_at, registration, airport, direction, lead_hours)
);

call private.declare_shared_data('public.scored_forecasts');
grant select on public.scored_forecasts to authenticated;
create policy read on public.scored_forecasts for select to authenticated using ((select private.is_admin()));

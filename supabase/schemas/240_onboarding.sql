-- A mark is a finished step, a seen tip, or 'skipped'. Members set the last two; steps tick when the thing is done.
create table public.onboarding_marks (
  user_id uuid not null default auth.uid() references public.profiles on delete cascade,
  mark text not null,
  primary key (user_id, mark)
);

call private.declare_member_data('public.onboarding_marks', 'user_id = $1');
grant select, insert (mark) on public.onboarding_marks to authenticated;
create policy read on public.onboarding_marks for select to authenticated using (user_id = (select auth.uid()));
create policy add on public.onboarding_marks for insert to authenticated with check (
  user_id = (select auth.uid())
  and mark ~ '^(skipped|tip:(feed|today|map|community|profile|alerts|logbook|collection|chat|events|forum|trips|live|lounge))$'
);

-- Takes the step and the column that names the member.
create function private.tick_step() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.onboarding_marks (user_id, mark)
  values ((to_jsonb(new) ->> tg_argv[1])::uuid, 'step:' || tg_argv[0])
  on conflict do nothing;
  return null;
end $$;

-- Saving the profile counts, also when the name from the sign-up stays as it is. Giving that name does not.
create trigger tick_profile after update of display_name, bio, avatar_id on public.profiles for each row
  when (new.id = auth.uid() and old.terms_accepted_at is not null) execute function private.tick_step('profile', 'id');

create trigger tick_home_airport after update of home_airport on public.profiles for each row
  when (new.home_airport is not null) execute function private.tick_step('homeAirport', 'id');

create trigger tick_request after insert on public.friendships for each row
  execute function private.tick_step('friend', 'requester_id');

create trigger tick_acceptance after insert or update of accepted on public.friendships for each row
  when (new.accepted) execute function private.tick_step('friend', 'addressee_id');

create trigger tick_alert after insert on public.alert_rules for each row
  when (not new.automatic) execute function private.tick_step('alert', 'user_id');

create trigger tick_post after update of status on public.posts for each row
  when (new.status = 'published') execute function private.tick_step('post', 'author_id');

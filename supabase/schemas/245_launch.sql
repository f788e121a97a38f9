-- The first member at an airport should not wait for the schedules.
create function private.prepare_home_airport() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.enqueue('launch.prepare-airport', jsonb_build_object('airport', new.home_airport));
  return null;
end $$;

create trigger prepare_home_airport after update of home_airport on public.profiles for each row
  when (current_user = 'authenticated' and new.home_airport is not null and new.home_airport is distinct from old.home_airport)
  execute function private.prepare_home_airport();

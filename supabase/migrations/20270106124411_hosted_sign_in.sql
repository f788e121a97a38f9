-- Rules that the embedded Auth and Realtime keep themselves, for a hosted project. Only that has realtime.messages.
do $$
begin
  if to_regclass('realtime.messages') is null then return; end if;

  drop policy if exists receive on realtime.messages;
  create policy receive on realtime.messages for select to authenticated using (
    extension = 'broadcast'
    and (
      (select realtime.topic()) in ('user:' || (select auth.uid()), 'community', 'lounge')
      or (select realtime.topic()) like 'fence:%'
    )
    and exists (select from private.own_sessions() where current)
  );

  -- Supabase Auth opens a new session for the device that confirms the address.
  create trigger end_sessions after update of email on auth.users
    for each row when (new.email <> old.email) execute function private.end_sessions_of_user();

  create trigger distrust_sign_up before update of confirmation_sent_at on auth.users
    for each row when (new.email_confirmed_at is null and new.confirmation_sent_at <> old.confirmation_sent_at)
    execute function private.distrust_sign_up();
end $$;

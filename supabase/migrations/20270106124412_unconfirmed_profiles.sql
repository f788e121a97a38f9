-- Release 1 gave a sign-up its profile before the address was confirmed. It comes back with the confirmation.
-- One that somebody has written to stays, so that their messages do.
delete from public.profiles
where id in (select id from auth.users where email_confirmed_at is null and confirmation_sent_at is not null)
  and id not in (select member_id from public.conversation_members);

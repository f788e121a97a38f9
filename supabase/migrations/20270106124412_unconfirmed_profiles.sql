-- Release 1 gave a sign-up its profile before the address was confirmed. It comes back with the confirmation.
-- Whoever has written to one keeps their messages.
delete from public.profiles
where id in (select id from auth.users where email_confirmed_at is null and confirmation_sent_at is not null);

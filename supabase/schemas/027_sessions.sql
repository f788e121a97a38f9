-- Signed-in devices are the rows of auth.sessions, in the embedded Auth as in a hosted project's.

create function private.session_id() returns uuid
language sql stable set search_path = '' as $$ select (auth.jwt() ->> 'session_id')::uuid $$;

create function private.own_sessions()
returns table (id uuid, user_agent text, signed_in_at timestamptz, last_used_at timestamptz, current boolean)
language sql stable security definer set search_path = '' as $$
  select id, user_agent, created_at, updated_at, coalesce(id = private.session_id(), false)
  from auth.sessions where user_id = auth.uid() and coalesce(not_after > now(), true)
$$;

create function private.end_session(session_id uuid) returns void
language sql security definer set search_path = '' as $$
  delete from auth.sessions where id = session_id and user_id = auth.uid()
$$;

-- However a session ends, its device hears of it and gets no more pushes.
create function private.sign_out_device() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- An address from release 1 names no session until its app is next opened.
  delete from private.push_devices
  where user_id = old.user_id and coalesce(session_id = old.id, seen_at >= old.created_at);
  perform private.publish('user:' || old.user_id, 'session-ended', jsonb_build_object('sessionId', old.id));
  return null;
end $$;

create trigger sign_out_device after delete on auth.sessions for each row execute function private.sign_out_device();


-- The migration `hosted_sign_in` puts these two on a hosted project's auth.users. The embedded Auth does the same itself.

create function private.end_sessions_of_user() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from auth.sessions where user_id = new.id;
  return null;
end $$;

-- After a second mail to an unconfirmed address, nobody knows whether the password is its owner's or a stranger's.
create function private.distrust_sign_up() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.encrypted_password := null;
  new.raw_user_meta_data := '{}';
  new.raw_app_meta_data := coalesce(new.raw_app_meta_data, '{}') || '{"needs_password": true}';
  return new;
end $$;

/** What a hosted Supabase database has before our first migration, for a plain PostgreSQL. */
export async function supabaseSchemaSql() {
  const { getAuthSchemaSql, SUPABASE_AUTH_HELPERS_SQL } = await import('@supabase/lite');
  return `
    do $$
    declare name text;
    begin
      foreach name in array array['anon', 'authenticated', 'service_role'] loop
        if to_regrole(name) is null then execute format('create role %I nologin noinherit', name); end if;
        execute format('grant %I to current_user', name);
      end loop;
    end $$;

    create schema if not exists extensions;
    ${getAuthSchemaSql()};
    ${SUPABASE_AUTH_HELPERS_SQL};
    grant usage on schema public, auth, extensions to anon, authenticated;

    create schema realtime;
    create unlogged table realtime.long_messages (
      id bigint generated always as identity primary key,
      message text not null,
      created_at timestamptz not null default now()
    );

    -- NOTIFY takes under 8,000 bytes, so a longer message waits in a table and its id is sent.
    create function realtime.send(payload jsonb, event text, topic text, private boolean default true)
    returns void language plpgsql set search_path = '' as $$
    declare outgoing text := jsonb_build_object('topic', topic, 'event', event, 'payload', payload);
    begin
      if octet_length(outgoing) >= 8000 then
        delete from realtime.long_messages where id in (
          select id from realtime.long_messages where created_at < now() - interval '1 minute' for update skip locked
        );
        insert into realtime.long_messages (message) values (outgoing)
        returning jsonb_build_object('id', id) into outgoing;
      end if;
      perform pg_notify('realtime', outgoing);
    end $$;
  `;
}

create type public.conversation_kind as enum ('direct', 'group', 'event', 'lounge');
-- A stranger's first message is a request. Whoever has left can be asked again; whoever declined cannot.
-- Only accepting or writing makes a member of a direct conversation active, never opening it.
create type public.membership_state as enum ('active', 'request', 'left', 'declined');

create table public.conversations (
  id uuid primary key default gen_random_uuid(),
  kind public.conversation_kind not null,
  title text check (length(title) between 1 and 120),
  last_seq integer not null default 0,
  active_at timestamptz not null default private.now(),
  -- In a group, the one who may remove members.
  host_id uuid references public.profiles on delete set null
);
create index on public.conversations (host_id);

create table public.conversation_members (
  conversation_id uuid not null references public.conversations on delete cascade,
  member_id uuid not null references public.profiles on delete cascade,
  -- In a direct conversation, the other member.
  peer_id uuid references public.profiles on delete set null,
  state public.membership_state not null default 'active',
  muted boolean not null default false,
  read_seq integer not null default 0,
  -- Messages up to this one were put away by leaving a direct conversation, or came before joining a group.
  cleared_seq integer not null default 0,
  primary key (conversation_id, member_id)
);
create unique index on public.conversation_members (member_id, peer_id);
create index on public.conversation_members (peer_id);

create table public.messages (
  id uuid primary key,
  conversation_id uuid not null references public.conversations on delete cascade,
  -- Counts up within the conversation, in the order of the commits.
  seq integer not null default 0,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  body text not null default '' check (length(body) <= 4000),
  attachment_id uuid references public.attachments on delete set null,
  gif_id text check (gif_id ~ '^[A-Za-z0-9]{1,64}$'),
  -- A flight, spot or event. The body then holds its title.
  link text check (link ~ '^/(flight|spot|event)/[0-9a-f-]{36}$'),
  -- In place of content: what happened to its author in the group.
  note text check (note in ('joined', 'removed')),
  moderation public.moderation_state not null default 'visible',
  created_at timestamptz not null default private.now(),
  edited_at timestamptz,
  unique (conversation_id, seq)
);
create index on public.messages (author_id);

call private.declare_member_data(
  'public.conversations', 'id in (select conversation_id from public.conversation_members where member_id = $1)'
);
call private.declare_member_data('public.conversation_members', 'member_id = $1');
call private.declare_member_data('public.messages', 'author_id = $1');
call private.declare_attachment('public.messages', 'attachment_id', 'chat');
call private.declare_reportable(
  'message', 'public.messages', 'author_id', $$concat_ws(' ', body, 'https://giphy.com/gifs/' || gif_id)$$,
  $$'/chat/' || conversation_id$$, 'array[attachment_id]'
);


-- The lounge is one conversation without members: anyone may join in from 19:00 to 02:00, and an admin always.
-- The opening that is under way, or else the next one.
create function private.lounge_hours(out opens_at timestamptz, out closes_at timestamptz)
language sql stable set search_path = '' as $$
  select (evening + time '19:00') at time zone 'Europe/Berlin', (evening + 1 + time '02:00') at time zone 'Europe/Berlin'
  from (select (private.now() at time zone 'Europe/Berlin')::date - back as evening from generate_series(0, 1) as back) as days
  where (evening + 1 + time '02:00') at time zone 'Europe/Berlin' > private.now()
  order by evening limit 1
$$;

create function private.own_conversations() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
declare unseen uuid[] := private.unreachable_members();
begin
  if not private.is_active() then return '{}'; end if;
  return array(
    select conversation_id from public.conversation_members
    where member_id = auth.uid()
      and case when peer_id is null then state in ('active', 'request') else peer_id <> all (unseen) end
    union all
    select '00000000-0000-4000-8000-000000000001'
    where (private.lounge_hours()).opens_at <= private.now() or private.is_admin()
  );
end $$;

grant select, update (title) on public.conversations to authenticated;
create policy read on public.conversations for select to authenticated
  using (id = any ((select private.own_conversations())::uuid[]));
create policy rename on public.conversations for update to authenticated
  using (kind = 'group' and id = any ((select private.own_conversations())::uuid[]));

-- Others' rows would tell who has muted or declined, so they are read through recipients_in().
grant select, update (muted, read_seq) on public.conversation_members to authenticated;
create policy own on public.conversation_members to authenticated using (member_id = (select auth.uid()));

grant select, delete, insert (id, conversation_id, body, attachment_id, gif_id, link), update (body)
  on public.messages to authenticated;
create policy read on public.messages for select to authenticated using (
  author_id = (select auth.uid())
  or (
    conversation_id = any ((select private.own_conversations())::uuid[]) and moderation in ('visible', 'cleared')
    and author_id <> all ((select private.unseen_members())::uuid[])
    and seq > coalesce((
      select cleared_seq from public.conversation_members as own
      where (own.conversation_id, own.member_id) = (messages.conversation_id, (select auth.uid()))
    ), 0)
  )
);
create policy add on public.messages for insert to authenticated
  with check (author_id = (select auth.uid()) and conversation_id = any ((select private.own_conversations())::uuid[]));
create policy change on public.messages for update to authenticated using (author_id = (select auth.uid()) and note is null);
create policy remove on public.messages for delete to authenticated using (author_id = (select auth.uid()) and note is null);

create trigger mark_edited before update of body on public.messages
  for each row when (new.body <> old.body) execute function private.mark_edited();
create trigger requote_notices after update of body on public.messages
  for each row when (new.body <> old.body) execute function private.requote_notices('message');


-- Whom the caller reaches in one of their conversations, themselves included.
create function private.recipients_in(conversation uuid) returns table (member_id uuid, muted boolean, requested boolean)
language sql stable security definer set search_path = '' as $$
  select member_id, muted, state = 'request' from public.conversation_members
  where conversation_id = conversation and conversation = any ((select private.own_conversations())::uuid[])
    and state in ('active', 'request') and member_id <> all ((select private.unreachable_members())::uuid[])
    and not exists (select from public.profiles where id = member_id and suspended_at is not null)
$$;

create function private.direct_conversation(peer uuid) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := auth.uid();
  conversation uuid;
begin
  if peer = caller or peer = any (private.unreachable_members()) then
    perform private.refuse('not_found', 'There is no such member.');
  end if;
  perform pg_advisory_xact_lock(hashtext(least(caller, peer)::text || greatest(caller, peer)::text));
  select conversation_id into conversation from public.conversation_members where (member_id, peer_id) = (caller, peer);
  if not found then
    insert into public.conversations (kind) values ('direct') returning id into conversation;
    -- The other member learns of it with the first message.
    insert into public.conversation_members (conversation_id, member_id, peer_id, state)
    values (conversation, caller, peer, 'left'), (conversation, peer, caller, 'left');
  end if;
  return conversation;
end $$;

create function private.accept_conversation(conversation uuid) returns void
language sql security definer set search_path = '' as $$
  update public.conversation_members set state = 'active'
  where (conversation_id, member_id) = (conversation, auth.uid()) and state = 'request'
$$;

create function private.leave_conversation(conversation uuid) returns void
language sql security definer set search_path = '' as $$
  delete from public.conversation_members where (conversation_id, member_id) = (conversation, auth.uid()) and peer_id is null;
  update public.conversation_members
  set state = case state when 'request' then 'declined' else 'left' end::public.membership_state,
    cleared_seq = last_seq, read_seq = last_seq
  from public.conversations
  where (conversation_id, member_id) = (conversation, auth.uid()) and id = conversation and state in ('active', 'request');
$$;

create function private.follow_membership() returns trigger
language plpgsql security definer set search_path = '' as $$
declare changed public.conversation_members := coalesce(new, old);
begin
  perform private.publish('user:' || changed.member_id, 'conversations-changed', '{}');
  delete from public.conversations where id = changed.conversation_id and kind in ('direct', 'group')
    and not exists (select from public.conversation_members where conversation_id = id);
  if tg_op <> 'INSERT' and (tg_op = 'DELETE' or new.state in ('left', 'declined')) then
    perform private.withdraw_notices_to('/chat/' || changed.conversation_id, changed.member_id);
  end if;
  perform private.enqueue('chat.sync-members', jsonb_build_object('conversationId', changed.conversation_id));
  return null;
end $$;

create trigger follow after insert or delete or update of state on public.conversation_members
  for each row execute function private.follow_membership();


-- The lock on the conversation lasts until the commit, so no later number is ever seen before an earlier one.
create function private.number_message() returns trigger
language plpgsql security definer set search_path = '' as $$
declare peer public.conversation_members;
begin
  perform from public.conversations where id = new.conversation_id for no key update;
  if exists (select from public.messages where id = new.id) then return null; end if;

  select * into peer from public.conversation_members where (conversation_id, peer_id) = (new.conversation_id, new.author_id);
  if peer.state <> 'active' then
    if peer.member_id = any (private.friends_of(new.author_id)) then
      peer.state := 'active';
    elsif peer.state = 'left' then
      peer.state := 'request';
    else
      perform private.refuse('request_pending', 'You can write again once your request is accepted.');
    end if;
    update public.conversation_members set state = peer.state
    where (conversation_id, member_id) = (peer.conversation_id, peer.member_id);
  end if;

  update public.conversations set last_seq = last_seq + 1, active_at = new.created_at where id = new.conversation_id
  returning last_seq into new.seq;
  update public.conversation_members set read_seq = new.seq where (conversation_id, member_id) = (new.conversation_id, new.author_id);
  update public.conversation_members set state = 'active'
  where (conversation_id, member_id) = (new.conversation_id, new.author_id) and state <> 'active';
  return new;
end $$;

create trigger number before insert on public.messages for each row execute function private.number_message();

create function private.announce_removed_message() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.publish(topic, 'message-removed', jsonb_build_object('id', old.id))
  from (
    select 'user:' || member_id from public.conversation_members where conversation_id = old.conversation_id
    union all select 'lounge' from public.conversations where id = old.conversation_id and kind = 'lounge'
  ) as topics (topic);
  return null;
end $$;

-- A purge or a sweep of old messages tells nobody.
create trigger announce_deleted after delete on public.messages
  for each row when (current_user = 'authenticated') execute function private.announce_removed_message();
create trigger announce_withheld after update of moderation on public.messages
  for each row when (new.moderation in ('hidden', 'removed')) execute function private.announce_removed_message();

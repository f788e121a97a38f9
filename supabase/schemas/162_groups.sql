-- A line in the history for each of these members, which the group's open screens then read.
create function private.note_in_group(conversation uuid, members uuid[], happened text) returns void
language plpgsql set search_path = '' as $$
begin
  insert into public.messages (id, conversation_id, author_id, note)
  select gen_random_uuid(), conversation, unnest(members), happened;
  if found then
    perform private.publish('user:' || member_id, 'conversations-changed', '{}')
    from public.conversation_members where conversation_id = conversation;
  end if;
end $$;

-- Makes the group if it is new. Only friends can be added, so nobody is pulled in by a stranger.
create function private.add_to_group(conversation uuid, new_title text, invited uuid[]) returns void
language plpgsql security definer set search_path = '' as $$
declare
  is_new boolean;
  newcomers uuid[];
begin
  insert into public.conversations (id, kind, title) values (conversation, 'group', new_title) on conflict do nothing;
  is_new := found;
  if is_new then
    insert into public.conversation_members (conversation_id, member_id) values (conversation, auth.uid());
  end if;
  update public.conversations set title = new_title
  where id = conversation and kind = 'group' and id = any (private.own_conversations());
  if not found then
    perform private.refuse('not_found', 'There is no such group.');
  elsif not invited <@ private.friend_ids() then
    perform private.refuse('friends_only', 'Only your friends can be added to a group.');
  end if;
  with added as (
    insert into public.conversation_members (conversation_id, member_id, read_seq, cleared_seq)
    select conversation, unnest(invited), last_seq, last_seq from public.conversations where id = conversation
    on conflict do nothing
    returning member_id
  )
  select array_agg(member_id) into newcomers from added;
  if (select count(*) from public.conversation_members where conversation_id = conversation) > 250 then
    perform private.refuse('group_full', 'A group holds 250 members.');
  end if;
  if not is_new then perform private.note_in_group(conversation, newcomers, 'joined'); end if;
end $$;


-- The founder is the host. After them it is whoever has been there longest, and of those, whoever wrote first.
create function private.appoint_host(conversation uuid) returns void
language sql set search_path = '' as $$
  update public.conversations set host_id = (
    select member_id from public.conversation_members where conversation_id = conversation
    order by cleared_seq,
      (select min(seq) from public.messages where (conversation_id, author_id) = (conversation, member_id)), member_id
    limit 1
  )
  where id = conversation and kind = 'group'
    and not exists (select from public.conversation_members where (conversation_id, member_id) = (conversation, host_id))
$$;

create function private.keep_group_hosted() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.appoint_host(coalesce(new.conversation_id, old.conversation_id));
  return null;
end $$;

create trigger keep_hosted after insert or delete on public.conversation_members
  for each row execute function private.keep_group_hosted();

-- For the host alone. It passes over blocks, or blocking the host would make a member unremovable.
create function private.removable_from(conversation uuid) returns table (id uuid, display_name text)
language sql stable security definer set search_path = '' as $$
  select profiles.id, display_name
  from public.conversations
  join public.conversation_members on conversation_id = conversations.id
  join public.profiles on profiles.id = member_id
  where conversations.id = conversation and host_id = auth.uid() and member_id <> host_id and deletion_requested_at is null
  order by display_name
$$;

create function private.remove_from_group(conversation uuid, member uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform from public.conversations
  where id = conversation and host_id = auth.uid() and host_id <> member and private.is_active() for no key update;
  if not found then
    perform private.refuse('forbidden', 'Only the host of a group removes its other members.');
  end if;
  delete from public.conversation_members where (conversation_id, member_id) = (conversation, member);
  if found then perform private.note_in_group(conversation, array[member], 'removed'); end if;
end $$;

-- Every file that a member stores. Other tables refer to it, and their policies decide who gets a link.
create table public.attachments (
  id uuid primary key,
  owner_id uuid not null default auth.uid() references public.profiles on delete cascade,
  purpose text not null check (purpose in ('post', 'archive', 'avatar', 'spot', 'forum', 'chat', 'lounge', 'ad')),
  kind text not null check (kind in ('image', 'gif', 'video', 'audio')),
  post_id uuid check ((post_id is not null) = (purpose = 'post')),
  -- Holds the original and its renditions.
  folder text not null generated always as (
    case when post_id is null then purpose || '/' || owner_id::text
    else 'posts/' || owner_id::text || '/' || post_id::text end || '/' || id::text || '/'
  ) stored,
  bytes bigint not null check (
    bytes between 1 and 1048576 * case kind when 'image' then 100 when 'gif' then 20 when 'audio' then 200 else 2000 end
  ),
  cover_time_ms integer check (cover_time_ms >= 0),
  camera jsonb check (jsonb_typeof(camera) = 'object' and length(camera::text) <= 2000),
  status text not null default 'uploading' check (status in ('uploading', 'processing', 'ready', 'failed')),
  -- Names the storage's resumable upload. A post with one is finished by its last byte.
  upload_session text,
  failure text check ((failure is not null) = (status = 'failed')),
  -- Counted before the work, so that a file that kills the worker is given up too.
  attempts smallint not null default 0,
  -- A file is ready with its first rendition, and complete with all of them.
  complete boolean not null default false,
  width integer,
  height integer,
  thumbhash text,
  duration_ms integer,
  waveform smallint[],
  rungs jsonb not null default '[]',
  -- False once the original is known to hold no coordinates.
  may_hold_place boolean not null default true,
  -- How many rows refer to it, apart from its post.
  uses integer not null default 0,
  -- What it belongs to is hidden or removed, so the links that were handed out before no longer work.
  withheld boolean not null default false,
  created_at timestamptz not null default private.now(),
  constraint kind_fits_purpose check (
    case kind
      when 'image' then purpose <> 'lounge'
      when 'gif' then purpose in ('forum', 'chat')
      when 'video' then purpose in ('post', 'chat', 'lounge')
      else purpose in ('chat', 'lounge')
    end
  )
);
create index on public.attachments (owner_id, created_at);
create index attachments_unused on public.attachments (created_at) where uses = 0 and post_id is null;
create index attachments_arriving on public.attachments (folder) where status = 'uploading' and upload_session is not null;

call private.declare_member_data('public.attachments', 'owner_id = $1');
grant select, insert (id, purpose, kind, bytes, cover_time_ms) on public.attachments to authenticated;
create policy read on public.attachments for select to authenticated using (owner_id = (select auth.uid()));
create policy announce on public.attachments for insert to authenticated with check (
  owner_id = (select auth.uid()) and (purpose not in ('lounge', 'ad') or (select private.is_admin()))
);

create function private.limit_daily_uploads() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if (
    select sum(bytes) from public.attachments
    where owner_id = new.owner_id and created_at > private.now() - interval '1 day'
  ) > 20 * 2 ^ 30 then
    perform private.refuse('upload_quota', 'A member can upload 20 GB a day.');
  end if;
  return null;
end $$;

create trigger limit_daily_uploads after insert on public.attachments
  for each row when (current_user = 'authenticated') execute function private.limit_daily_uploads();

create function private.remove_attachment_files() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Once more when every upload URL has expired and every running job has ended.
  perform private.enqueue(
    'attachments.remove',
    jsonb_build_object('id', old.id, 'folder', old.folder, 'session', old.upload_session),
    private.now() + pause
  )
  from unnest('{0,2 hours}'::interval[]) as pause;
  return null;
end $$;

create trigger remove_files after delete on public.attachments
  for each row execute function private.remove_attachment_files();

-- What readers may know of a file. Call it only with an id from a row that the caller can read.
create function private.attachment(attachment_id uuid) returns jsonb
language plpgsql stable strict security definer set search_path = '' as $$
begin
  return (
    select jsonb_build_object(
      'id', id, 'kind', kind, 'status', status, 'width', width, 'height', height, 'thumbhash', thumbhash,
      'durationMs', duration_ms, 'waveform', waveform, 'withheld', withheld
    )
    from public.attachments where id = attachment_id
  );
end $$;


-- References. Each of these triggers gets the column's name as its first argument.

create function private.claim_attachment() returns trigger
language plpgsql security definer set search_path = '' as $$
declare claimed uuid := to_jsonb(new) ->> tg_argv[0];
begin
  if claimed is null or claimed::text = to_jsonb(old) ->> tg_argv[0] then return null; end if;
  update public.attachments set uses = uses + 1
  where id = claimed and purpose = tg_argv[1] and status in ('processing', 'ready') and not withheld
    and owner_id = coalesce(auth.uid(), owner_id);
  if not found then
    perform private.refuse('attachment_unusable', format('Attach a finished upload of your own, made for %s.', tg_argv[1]));
  end if;
  return null;
end $$;

create function private.release_attachment() returns trigger
language plpgsql security definer set search_path = '' as $$
declare released uuid := to_jsonb(old) ->> tg_argv[0];
begin
  if released is null or released::text = to_jsonb(new) ->> tg_argv[0] then return null; end if;
  update public.attachments set uses = uses - 1 where id = released;
  delete from public.attachments where id = released and uses = 0;
  return null;
end $$;

create function private.withhold_attachment() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.attachments set withheld = new.moderation in ('hidden', 'removed')
  where id = (to_jsonb(new) ->> tg_argv[0])::uuid;
  return null;
end $$;

-- For a column that references attachments: members can attach only their own files of that purpose, the file
-- goes when its last reference does, and it is withheld while the row is hidden or removed.
create procedure private.declare_attachment(table_name text, column_name text, purpose text)
language plpgsql set search_path = '' as $$
declare target regclass := table_name::regclass;
begin
  execute format('create index on %s (%2$I) where %2$I is not null', target, column_name);
  execute format(
    'create trigger %I after insert or update of %I on %s for each row execute function private.claim_attachment(%2$L, %4$L)',
    'claim_' || column_name, column_name, target, purpose
  );
  -- Deferred, so that one transaction can take a file out and put it back.
  execute format(
    'create constraint trigger %I after delete or update of %I on %s initially deferred for each row
     execute function private.release_attachment(%2$L)',
    'release_' || column_name, column_name, target
  );
  if exists (select from pg_attribute where attrelid = target and attname = 'moderation') then
    execute format(
      'create trigger %I after update of moderation, %3$I on %2$s for each row
       when (array[old.moderation, new.moderation] && ''{hidden,removed}'')
       execute function private.withhold_attachment(%3$L)',
      'withhold_' || column_name, target, column_name
    );
  end if;
end $$;
revoke execute on procedure private.declare_attachment from public;


alter table public.profiles add avatar_id uuid references public.attachments on delete set null;
grant select (avatar_id), update (avatar_id) on public.profiles to authenticated;
call private.declare_attachment('public.profiles', 'avatar_id', 'avatar');
update private.reportables set attachment_ids = 'array[avatar_id]' where target_type = 'profile';

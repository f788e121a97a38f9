-- Premium has several sources, so that a store's word does not undo an admin's grant, nor the other way round.
create table public.entitlements (
  user_id uuid not null references public.profiles on delete cascade,
  source text not null check (source in ('store', 'grant', 'test')),
  ends_at timestamptz not null,
  -- When the source said so. Its events arrive in any order.
  stated_at timestamptz not null default private.now(),
  primary key (user_id, source)
);

call private.declare_member_data('public.entitlements', 'user_id = $1');
grant select on public.entitlements to authenticated;
create policy own on public.entitlements for select to authenticated using (user_id = (select auth.uid()));

create function private.mirror_entitlements() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Two sources at once take turns, so that the second sees the first.
  perform from public.profiles where id = new.user_id for no key update;
  update public.profiles set premium_until = (select max(ends_at) from public.entitlements where user_id = new.user_id)
  where id = new.user_id;
  perform private.enqueue('billing.fit-rules');
  return null;
end $$;

create trigger mirror after insert or update on public.entitlements
  for each row execute function private.mirror_entitlements();

create function private.grant_premium(member_id uuid, until timestamptz) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if not private.is_admin() then perform private.refuse('forbidden', 'Only an admin grants premium.'); end if;
  insert into public.entitlements as known (user_id, source, ends_at)
  values (member_id, 'grant', coalesce(until, private.now()))
  on conflict (user_id, source) do update set stated_at = excluded.stated_at,
    ends_at = case when until is null then excluded.ends_at else greatest(known.ends_at, until) end;
end $$;


-- A rule that the end of premium paused comes back with premium, unless the member has turned it on meanwhile.
alter table public.alert_rules add column lapsed boolean not null default false;
create index on public.alert_rules (user_id) where lapsed;

create function private.clear_lapse() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.lapsed := false;
  return new;
end $$;

create trigger clear_lapse before update of active on public.alert_rules
  for each row when (new.active and new.lapsed) execute function private.clear_lapse();


create table public.house_ads (
  id uuid primary key,
  advertiser text not null check (length(advertiser) between 1 and 60),
  title text not null check (length(title) between 1 and 80),
  body text not null default '' check (length(body) <= 240),
  link text not null check (link ~ '^(https://|/(?![/\\]))' and length(link) <= 500),
  image_id uuid references public.attachments on delete set null,
  active boolean not null default true,
  created_at timestamptz not null default private.now()
);

call private.declare_shared_data('public.house_ads');
call private.declare_attachment('public.house_ads', 'image_id', 'ad');
grant select, delete,
  insert (id, advertiser, title, body, link, image_id, active), update (advertiser, title, body, link, image_id, active)
  on public.house_ads to authenticated;
create policy read on public.house_ads for select to authenticated using (active or (select private.is_admin()));
create policy add on public.house_ads for insert to authenticated with check ((select private.is_admin()));
create policy change on public.house_ads for update to authenticated using ((select private.is_admin()));
create policy remove on public.house_ads for delete to authenticated using ((select private.is_admin()));

-- Until now an original kept its coordinates when its post was published without a location, or was cleared of it.
select private.enqueue('attachments.forget-place', jsonb_build_object('id', attachments.id), member_id => owner_id)
from public.attachments join public.posts on posts.id = post_id
where posts.status = 'published' and attachments.status = 'ready'
  and not exists (select from public.post_locations where post_locations.post_id = posts.id);

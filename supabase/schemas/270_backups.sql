-- The backups that were completed, whether or not their folders still exist.
create table private.backups (
  folder text primary key,
  made_at timestamptz not null
);
call private.declare_shared_data('private.backups');

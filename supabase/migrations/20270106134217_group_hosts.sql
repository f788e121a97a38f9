-- The first release kept no record of who founded a group.
select private.appoint_host(id) from public.conversations where kind = 'group';

-- Each public table now has a row of its own for this. The routes are fetched once more.
alter table public.scan_state drop column routes_due_at;

-- So that the first scan gives the stored flights their traits.
update public.scan_state set highlights_chosen_at = null;
update public.flight_source_health set heard_at = coalesce(succeeded_at, tried_at);

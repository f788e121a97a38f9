-- What was listed as rare stays so until the next edition judges it.
update public.sightings set traits = '{rare}' where id in (select sighting_id from public.highlights where reason = 'rare');
update public.flight_source_health set heard_at = coalesce(succeeded_at, tried_at);

-- The stored places lack the conditions of their fees, so the next look at an airport reads them again.
update public.place_imports set due_at = 'epoch' where source = 'osm';

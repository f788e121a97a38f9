-- The airports whose aircraft some screen shows. It does not say whose.
create unlogged table private.fences (
  airport text primary key references public.airports on delete cascade,
  open_until timestamptz not null,
  -- Only for a screen at the fence, and not for a spot's map, is adsb.lol asked.
  attended_until timestamptz,
  -- The domain's `Sky`, as it was last broadcast.
  sky json
);

call private.declare_shared_data('private.fences');

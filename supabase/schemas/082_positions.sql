-- Each aircraft as it was last seen. `followed` is the domain's `Followed`; the other columns repeat parts of it.
create table private.tracks (
  hex text primary key,
  seen_at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  is_wanted boolean not null,
  -- It may have landed out of hearing.
  is_on_final boolean not null,
  followed json not null
) with (fillfactor = 50);

-- By transponder address, since serials repeat between countries.
create table private.state_aircraft (
  hex text primary key,
  registration text,
  type text,
  is_military boolean not null
);

-- Flagged PIA or LADD. A plain receiver knows no flags, so they are remembered.
create table private.hidden_aircraft (
  hex text primary key,
  flagged_at timestamptz not null
);

-- When each public table is fetched next.
create table private.table_downloads (
  job text primary key,
  due_at timestamptz not null
);

-- A single row.
create table private.position_state (
  only_row boolean primary key default true check (only_row),
  -- Members' reports up to this time have been worked in.
  heard_until timestamptz,
  -- The planner's `Ledger` for adsb.lol, and what went wrong in its last round.
  ledger json,
  problems text[] not null default '{}',
  -- The fingerprint of a key that adsb.lol refused.
  refused_key text,
  key_refused_at timestamptz
);

call private.declare_shared_data('private.tracks');
call private.declare_shared_data('private.state_aircraft');
call private.declare_shared_data('private.hidden_aircraft');
call private.declare_shared_data('private.table_downloads');
call private.declare_shared_data('private.position_state');

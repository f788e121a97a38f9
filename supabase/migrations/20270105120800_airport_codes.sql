-- Fields with no IATA code go by their ICAO code.
alter table public.airports rename column iata to code;

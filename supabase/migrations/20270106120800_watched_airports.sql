-- Covers the airports that an operator imported. The shipped list marks its own.
update public.airports set watched = true where scanned;

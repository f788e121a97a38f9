-- The collection now names an aircraft by a file's own words where it has no code.
update public.logged_aircraft logged set model = words.model, operator = words.operator
from (
  select member_id, registration_key,
    coalesce((array_agg(model order by seen_at desc) filter (where model <> ''))[1], '') as model,
    coalesce((array_agg(operator order by seen_at desc) filter (where operator <> ''))[1], '') as operator
  from public.log_entries where model <> '' or operator <> '' group by 1, 2
) words
where (logged.member_id, logged.registration_key) = (words.member_id, words.registration_key);

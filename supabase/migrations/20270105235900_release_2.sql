-- Written by `npm run db:migration` from supabase/schemas.



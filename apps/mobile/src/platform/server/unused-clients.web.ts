// supabase-js makes these at once, although the app uses only its sign-in and live updates. Metro puts them in place.
export class PostgrestClient {}
export class StorageClient {}

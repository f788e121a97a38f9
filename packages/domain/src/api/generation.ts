/** The app names its generation in this header. Other callers send none, and are always served. */
export const GENERATION_HEADER = 'app-generation';

/** Raise it with a release whose app the server may later have to tell from the one before. The first named none. */
export const APP_GENERATION = 2;

/** Raise it once the API no longer serves an older app rightly. That app then asks for an update, and sends nothing. */
export const OLDEST_GENERATION = 2;

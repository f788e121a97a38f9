import { sql } from 'kysely';

export const SEARCH_RESULTS = 20;

/** Every typed word starts a word of `text`, which `private.search_words` made. */
export const hasWords = (text: string, typed: string) => sql<boolean>`
  ${sql.ref(text)} like all ((
    select array_agg('% ' || word || '%')
    from unnest(string_to_array(btrim(private.search_words(${typed})), ' ')) word
  )::text[])
`;

/** Also finds "sun express" in SunExpress. */
export const hasLetters = (text: string, typed: string) => sql<boolean>`
  strpos(replace(${sql.ref(text)}, ' ', ''), (select nullif(replace(private.search_words(${typed}), ' ', ''), ''))) > 0
`;

/** For `orderBy`: rows that meet the condition come first. */
export const first = (condition: ReturnType<typeof sql>) => sql`(${condition}) is not true`;

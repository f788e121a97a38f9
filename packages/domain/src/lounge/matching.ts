import type { Fact } from './endpoints.ts';

const SHOWN = 6;
const KIND_WORDS: Record<Fact['kind'], RegExp> = {
  event: /event|treffen|meet/,
  stream: /stream|live\b/,
  flight: /flug\b|fluge|flieger|flight|lackierung|liver|heute|today/,
};

const fold = (words: string) =>
  words
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '');

/** What a question is likely about: the facts that hold the most of its words, or the kind that it names. */
export function matchingFacts(question: string, facts: Fact[]) {
  const folded = fold(question);
  const words = folded.match(/[a-z0-9]{3,}/g) ?? [];
  const scoreOf = ({ kind, title, detail }: Fact) => {
    const own: string[] = fold(`${title} ${detail}`).match(/[a-z0-9]+/g) ?? [];
    return 2 * words.filter((word) => own.includes(word)).length + Number(KIND_WORDS[kind].test(folded));
  };
  const best = Math.max(1, ...facts.map(scoreOf));
  return facts.filter((fact) => scoreOf(fact) === best).slice(0, SHOWN);
}

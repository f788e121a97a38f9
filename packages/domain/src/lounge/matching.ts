import { fold } from '../text/fold.ts';
import type { Fact } from './endpoints.ts';

const SHOWN = 6;
const KIND_WORDS: Record<Fact['kind'], RegExp> = {
  event: /event|treffen|meet/,
  stream: /stream|live\b/,
  flight: /flug\b|fluge|flieger|flight|lackierung|liver|heute|today/,
};

/** They stand in many a title, and say nothing of its subject. */
const FILLERS = 'der die das den dem ein eine und mit von vom fur auf ist was the and for with from'.split(
  ' ',
);

/** Without dashes, so that "dabyt" finds D-ABYT. */
const wordsOf = (text: string) => fold(text.replace(/-/g, '')).split(' ');

/** What a question is likely about: the facts that hold the most of its words, or the kind that it names. */
export function matchingFacts(question: string, facts: Fact[]) {
  const folded = fold(question);
  const words = wordsOf(question).filter((word) => word.length > 2 && !FILLERS.includes(word));
  const scoreOf = ({ kind, title, detail }: Fact) => {
    const own = wordsOf(`${title} ${detail}`);
    return 2 * words.filter((word) => own.includes(word)).length + Number(KIND_WORDS[kind].test(folded));
  };
  const best = Math.max(1, ...facts.map(scoreOf));
  return facts.filter((fact) => scoreOf(fact) === best).slice(0, SHOWN);
}

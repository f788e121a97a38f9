import type { Message } from './endpoints.ts';

type Numbered = Pick<Message, 'id' | 'seq'>;

/** Newest first and each once, however often and in whatever order they arrive. */
export const withMessage = <Item extends Numbered>(messages: Item[], message: Item) =>
  [message, ...messages.filter(({ id }) => id !== message.id)].sort((a, b) => b.seq - a.seq);

/** Numbers have no holes, so a jump means that something was missed. */
export const leavesGap = (latestSeq: number, { seq }: Numbered) => seq > latestSeq + 1;

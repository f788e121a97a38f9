import type { Message } from './endpoints.ts';

type Numbered = Pick<Message, 'seq'>;

/** Numbers have no holes, so a jump means that something was missed. */
export const leavesGap = (latestSeq: number, { seq }: Numbered) => seq > latestSeq + 1;

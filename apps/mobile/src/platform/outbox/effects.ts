import { changeOf, confirm, doubt, setWaiting } from '../data/changes';
import { errorCode } from '../language/error-text';
import type { OutboxItem, StoredItem } from './item';

const REFETCH_PATIENCE_MS = 3000;

/** Stands for an answer that was lost: the server made the change at an earlier attempt. */
const LOST = Symbol('lost answer');
export const unlessMadeBefore = (error: unknown) =>
  errorCode(error) === 'already_made' ? LOST : Promise.reject(error);
export const answerOf = (outcome: unknown) => (outcome === LOST ? undefined : outcome);

let listed: OutboxItem[] = [];
/** Sent, but listed until their records are gone. Their changes are in the answers by then, and must not show twice. */
let confirmed: number[] = [];

/** The calls by which an item changes what members see. */
const madeBy = ({ call, uploads = [], createdAt }: StoredItem) =>
  (call ? [call] : uploads.map(({ finish }) => finish)).map((each) => ({ call: each, createdAt }));

export function showWaiting(items: OutboxItem[]) {
  listed = items;
  confirmed = confirmed.filter((time) => items.some(({ createdAt }) => createdAt === time));
  setWaiting(
    items.filter(({ failed, createdAt }) => !failed && !confirmed.includes(createdAt)).flatMap(madeBy),
  );
}

export const showUnsure = (item: StoredItem) => Promise.all(madeBy(item).map(doubt));

/** Resolves once the answers show the item, so that it can leave the list without a gap. */
export async function showSent(item: StoredItem, outcome: unknown) {
  const made = madeBy(item);
  const outdated = Promise.all(made.map((each) => confirm(each, answerOf(outcome))));
  confirmed.push(item.createdAt);
  showWaiting(listed);
  if (outcome !== LOST && made.some(({ call }) => changeOf(call)?.shows)) return;
  const patience = new Promise((resolve) => setTimeout(resolve, REFETCH_PATIENCE_MS));
  await Promise.race([outcome === LOST ? showUnsure(item) : outdated, patience]);
}

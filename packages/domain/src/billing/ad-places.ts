const FIRST_AFTER_ITEM = 3;
const EVERY_ITEMS = 8;

/** Which ad, counted from 0, follows the feed's item at this index. Null where none does. */
export function adNumberAfter(index: number) {
  const number = (index + 1 - FIRST_AFTER_ITEM) / EVERY_ITEMS;
  return Number.isInteger(number) && number >= 0 ? number : null;
}

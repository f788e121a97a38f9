import { useLayoutEffect, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

const indexOf = (cell: Element) => Number(cell.getAttribute('data-index'));
const precedes = (one: Element, other: Element) =>
  one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING;

/** Works outwards from a cell that stays, because an element that is moved loses its focus and scroll position. */
function sortCells(list: Element) {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused >= 0 ? focused : Math.floor(cells.length / 2);
  cells.slice(still).reduce((previous, cell) => {
    if (!precedes(previous, cell)) previous.after(cell);
    return cell;
  });
  cells.slice(0, still + 1).reduceRight((next, cell) => {
    if (!precedes(cell, next)) next.before(cell);
    return cell;
  });
}

interface ListCellProps extends ViewProps {
  ref: RefObject<Element | null>;
  index: number;
}

/** FlashList reuses a cell wherever it lies in the page, but the keyboard and screen readers go by that order. */
export function ListCell({ ref, index, ...props }: ListCellProps) {
  useLayoutEffect(() => {
    if (ref.current?.parentElement) sortCells(ref.current.parentElement);
  }, [ref, index]);
  return <View {...props} {...({ ref, dataSet: { index } } as object)} />;
}

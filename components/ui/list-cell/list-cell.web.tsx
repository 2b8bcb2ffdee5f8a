import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref: RefObject<(View & HTMLElement) | null>;
}

const topOf = (cell: Element): number => parseFloat((cell as HTMLElement).style.top);

/** Works outwards from the focused cell, because an element that is moved loses the focus. */
function putInOrder(list: HTMLElement): void {
  const cells = [...list.children].sort((one, other) => topOf(one) - topOf(other));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused;

  for (let at = fixed - 1; at >= 0; at--) {
    if (cells[at]!.nextSibling !== cells[at + 1]) cells[at + 1]!.before(cells[at]!);
  }
  for (let at = fixed + 1; at < cells.length; at++) {
    if (cells[at]!.previousSibling !== cells[at - 1]) cells[at - 1]!.after(cells[at]!);
  }
}

/** FlashList reuses a cell without moving it in the page, whose order Tab and screen readers follow. */
export function ListCell({ index, ref, ...view }: ListCellProps): ReactNode {
  useLayoutEffect(() => {
    const list = ref.current?.parentElement;
    if (list) putInOrder(list);
  }, [index, ref]);
  return <View ref={ref} {...view} />;
}

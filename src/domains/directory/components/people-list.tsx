import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { ListCell } from '@/components/ui/list-cell/list-cell';
import { useStyles } from '@/hooks/use-styles.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { peopleListStyles } from './people-list.styles';

/** A list that fits on two screens is easier to scan without letters in between. */
const LETTERED_FROM = 20;
/** Rows beyond the screen are redrawn on every key press of a search, so they wait for a scroll. */
const DRAW_DISTANCE = { resting: 10, scrolling: 150 };
const STAYS_PUT = { disabled: true };

interface PeopleListProps<Item> {
  /** What matches `query`. */
  items: readonly Item[];
  query: string;
  /** Puts a letter above each group while the whole list shows. */
  initialOf?(item: Item): string;
  renderRow(item: Item): ReactNode;
  header?: ReactElement | null;
}

/** A searched list of any length. A new query starts at the top, and rows are keyed by place, so none moves. */
export function PeopleList<Item>({
  items,
  query,
  initialOf,
  renderRow,
  header,
}: PeopleListProps<Item>): ReactNode {
  const styles = useStyles(peopleListStyles);
  const words = useText().contacts;
  const list = useRef<FlashListRef<Item>>(null);
  const [scrolledQuery, setScrolledQuery] = useState<string>();
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  if (items.length === 0 && !header) {
    return <EmptyState icon="search-outline" title={words.noMatch} hint={words.noMatchHint} />;
  }

  const letterAbove = (item: Item, before: Item | undefined): string | null => {
    if (!initialOf || query !== '' || items.length < LETTERED_FROM) return null;
    return before && initialOf(before) === initialOf(item) ? null : initialOf(item);
  };

  return (
    <FlashList
      ref={list}
      data={items}
      CellRendererComponent={ListCell}
      drawDistance={scrolledQuery === query ? DRAW_DISTANCE.scrolling : DRAW_DISTANCE.resting}
      maintainVisibleContentPosition={STAYS_PUT}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => setScrolledQuery(nativeEvent.contentOffset.y > 0 ? query : undefined)}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => {
        const letter = letterAbove(item, items[index - 1]);
        return (
          <>
            {letter && (
              <AppText variant="label" tone="brand" style={styles.initial}>
                {letter}
              </AppText>
            )}
            {renderRow(item)}
          </>
        );
      }}
    />
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { type Query, QueryStatus, useRefreshControl } from './QueryStatus';
import { useStackedLayout } from './use-stacked-layout';

export interface ListSlots {
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
  /** Controls that are pinned above the list. With large text they scroll with it. */
  toolbar?: ReactElement;
  header?: ReactNode;
  empty: ReactElement;
  footer?: ReactElement;
}

interface Props<Item>
  extends ListSlots,
    Pick<
      FlashListProps<Item>,
      'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached'
    > {
  query: Query;
  staleSince?: string | null;
}

/** A long list of one query's data, with its loading, empty, error and offline states. */
export function QueryList<Item>({
  query,
  staleSince,
  scrollResetKey,
  toolbar,
  header,
  empty,
  footer,
  ...list
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshControl = useRefreshControl(query);
  const isStacked = useStackedLayout();

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <>
      {toolbar && !isStacked && <View style={layout.toolbar}>{toolbar}</View>}
      <FlashList
        {...list}
        ref={listRef}
        tabIndex={0}
        contentContainerStyle={layout.page}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={layout.stack}>
            {isStacked && toolbar}
            <QueryStatus query={query} staleSince={staleSince} />
            {header}
            {/* Puts a gap under whatever shows above, and none when nothing does. */}
            <View />
          </View>
        }
        ListEmptyComponent={query.data === undefined ? null : empty}
        ListFooterComponent={query.data === undefined ? null : footer}
      />
    </>
  );
}

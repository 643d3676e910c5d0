import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { type Query, QueryStatus, useRefreshControl } from './QueryStatus';

interface Props<Item>
  extends Pick<
    FlashListProps<Item>,
    'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached'
  > {
  query: Query;
  staleSince?: string | null;
  header?: ReactNode;
  empty: ReactElement;
  footer?: ReactElement;
}

/** A long list of one query's data, with its loading, empty, error and offline states. */
export function QueryList<Item>({
  query,
  staleSince,
  header,
  empty,
  footer,
  ...list
}: Props<Item>): ReactElement {
  return (
    <FlashList
      {...list}
      tabIndex={0}
      contentContainerStyle={layout.page}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(query)}
      ListHeaderComponent={
        <View style={layout.stack}>
          <QueryStatus query={query} staleSince={staleSince} />
          {header}
          {/* Puts a gap under whatever shows above, and none when nothing does. */}
          <View />
        </View>
      }
      ListEmptyComponent={query.data === undefined ? null : empty}
      ListFooterComponent={footer}
    />
  );
}

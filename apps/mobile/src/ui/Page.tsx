import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { layout } from './layout';
import { type Query, QueryStatus, useRefreshControl } from './QueryStatus';

/** A screen's scrolling column of cards. */
export function Page(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.page, layout.stack]}
      {...props}
    />
  );
}

interface QueryPageProps<Data> {
  query: Query<Data>;
  staleSince?: string | null;
  children: (data: Data) => ReactNode;
}

/** A page of one query's data, with its loading, error and offline states and pull to refresh. */
export function QueryPage<Data>({
  query,
  staleSince,
  children,
}: QueryPageProps<Data>): ReactElement {
  return (
    <Page refreshControl={useRefreshControl(query)}>
      <QueryStatus query={query} staleSince={staleSince} />
      {query.data !== undefined && children(query.data)}
    </Page>
  );
}

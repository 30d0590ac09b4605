import type { ReactElement } from 'react';

import type { PagedList } from '../services/pagedList';
import { AsyncContent } from './AsyncContent';
import { GroupedRow } from './GroupedRow';
import { List } from './List';
import { PagingFooter } from './PagingFooter';

interface PagedRowListProps<Item> {
  list: PagedList<Item>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A virtualised card of rows that loads its next page at the end. */
export function PagedRowList<Item>({
  list: { items, requestState, fetchNextPage },
  getKey,
  renderRow,
  empty,
}: PagedRowListProps<Item>): ReactElement {
  return (
    <List
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      onRefresh={requestState.onRetry}
      onEndReached={fetchNextPage}
      ListEmptyComponent={
        <AsyncContent hasData={false} {...requestState} empty={empty} />
      }
      ListFooterComponent={
        items.length > 0 ? <PagingFooter {...requestState} /> : null
      }
    />
  );
}

import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSearchResults } from '../hooks/useSearchResults';
import { spacing } from '../theme/tokens';
import { List } from './List';
import { NoResultsState } from './NoResultsState';
import { Notice } from './Notice';
import { OptionRow, type Option, type SelectionProps } from './OptionRow';
import { SearchField } from './SearchField';

/** FlashList lays out every item on each keystroke. The largest permit still fits whole. */
const MAX_ROW_COUNT = 500;

export interface OptionListProps<
  Item,
  Value extends string,
> extends SelectionProps<Value> {
  items: readonly Item[];
  /** Memoise it: a new function discards the search index. */
  getOption: (item: Item) => Option<Value>;
}

export function OptionList<Item, Value extends string>({
  items,
  getOption,
  ...selectionProps
}: OptionListProps<Item, Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const getSearchFields = useCallback(
    (item: Item) => {
      const { label, description } = getOption(item);
      return [label, description];
    },
    [getOption],
  );
  const matches = useSearchResults(
    items,
    getSearchFields,
    query,
    MAX_ROW_COUNT + 1,
  );

  return (
    <>
      <View style={styles.inset}>
        <SearchField
          label={t('common.search')}
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <List
        data={matches.slice(0, MAX_ROW_COUNT)}
        keyExtractor={item => getOption(item).value}
        ListEmptyComponent={<NoResultsState onClear={() => setQuery('')} />}
        ListFooterComponent={
          matches.length > MAX_ROW_COUNT ? (
            <Notice
              tone="neutral"
              message={t('components.moreOptions', { maxCount: MAX_ROW_COUNT })}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <OptionRow option={getOption(item)} {...selectionProps} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter },
});

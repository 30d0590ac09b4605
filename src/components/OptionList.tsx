import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSearchResults } from '../hooks/useSearchResults';
import { spacing } from '../theme/tokens';
import type { Choice } from './choices';
import { Icon } from './Icon';
import { List } from './List';
import { ListRow } from './ListRow';
import { NoResultsState } from './NoResultsState';
import { Notice } from './Notice';
import { PressableScale } from './PressableScale';
import { SearchField } from './SearchField';

/** FlashList lays out every item on each keystroke. The largest permit still fits whole. */
const MAX_ROW_COUNT = 500;

export interface Option<Value extends string = string> extends Choice<Value> {
  description?: string;
  leading?: ReactNode;
}

export interface OptionListProps<Item, Value extends string> {
  items: readonly Item[];
  /** Memoise it: a new function discards the search index. */
  getOption: (item: Item) => Option<Value>;
  selectedValues?: readonly Value[];
  /** The sheet stays open until its owner closes it, which allows multiple selection. */
  onSelect: (value: Value) => void;
  /** Displayed when there is nothing to choose from. */
  emptyMessage?: string;
}

export function OptionList<Item, Value extends string>({
  items,
  getOption,
  selectedValues = [],
  onSelect,
  emptyMessage,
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

  if (items.length === 0) {
    return (
      <View style={styles.inset}>
        <Notice
          tone="neutral"
          message={emptyMessage ?? t('components.noOptions')}
        />
      </View>
    );
  }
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
        data={matches.slice(0, MAX_ROW_COUNT).map(getOption)}
        keyExtractor={option => option.value}
        ListEmptyComponent={<NoResultsState onClear={() => setQuery('')} />}
        ListFooterComponent={
          matches.length > MAX_ROW_COUNT ? (
            <Notice
              tone="neutral"
              message={t('components.moreOptions', { maxCount: MAX_ROW_COUNT })}
            />
          ) : null
        }
        renderItem={({ item }) => {
          const isSelected = selectedValues.includes(item.value);
          const label = [
            item.label,
            item.description,
            isSelected && t('components.selected'),
          ]
            .filter(Boolean)
            .join(', ');
          return (
            <PressableScale label={label} onPress={() => onSelect(item.value)}>
              <ListRow
                title={item.label}
                subtitle={item.description}
                leading={item.leading}
                trailing={
                  isSelected && (
                    <Icon name="checkmark-circle" size={28} color="primary" />
                  )
                }
              />
            </PressableScale>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter },
});

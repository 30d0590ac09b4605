import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSearchResults } from '../hooks/useSearchResults';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import type { Choice } from './choices';
import { Icon } from './Icon';
import { List } from './List';
import { ListRow } from './ListRow';
import { NoResultsState } from './NoResultsState';
import { Notice } from './Notice';
import { PressableScale } from './PressableScale';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface Option<Value extends string = string> extends Choice<Value> {
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  selectedValues?: readonly Value[];
  /** The sheet stays open until its owner closes it, which allows multiple selection. */
  onSelect: (value: Value) => void;
  /** Displayed when `options` is empty. */
  emptyMessage?: string;
}

interface OptionSheetProps<
  Value extends string,
> extends OptionListProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Defaults to a Cancel button. */
  footer?: ReactNode;
}

export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  footer,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      title={title}
      isScrollable={false}
      footer={
        footer ?? (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        )
      }
    >
      <OptionList {...listProps} />
    </Sheet>
  );
}

function getSearchFields(option: Option): (string | undefined)[] {
  return [option.label, option.description];
}

function OptionList<Value extends string>({
  options,
  selectedValues = [],
  onSelect,
  emptyMessage,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSearchResults(options, getSearchFields, query);

  if (options.length === 0) {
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
        data={matches}
        keyExtractor={option => option.value}
        ListEmptyComponent={<NoResultsState onClear={() => setQuery('')} />}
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

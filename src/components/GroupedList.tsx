import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { GroupedRow } from './GroupedRow';
import { List, type ListProps } from './List';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';
import type { LinkAction } from './TextLink';

export interface Section<Item> {
  id: string;
  title: string;
  subtitle?: string;
  action?: LinkAction;
  items: readonly Item[];
  /** Displayed if `items` is empty. */
  emptyRow?: ReactElement;
}

type Entry<Item> =
  | { type: 'header'; id: string; section: Section<Item> }
  | { type: 'row'; id: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> extends Pick<
  ListProps<Item>,
  | 'onRefresh'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
> {
  /** Sections with neither `items` nor `emptyRow` are omitted. */
  sections: readonly Section<Item>[];
  renderRow: (item: Item) => ReactElement;
}

function flattenSections<Item extends { id: string }>(
  sections: readonly Section<Item>[],
): Entry<Item>[] {
  return sections
    .filter(section => section.items.length > 0 || section.emptyRow)
    .flatMap<Entry<Item>>(section => [
      { type: 'header', id: section.id, section },
      ...section.items.map<Entry<Item>>((item, index) => ({
        type: 'row',
        id: item.id,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}

/** A virtualised list of titled cards of rows. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderRow,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  const entries = useMemo(() => flattenSections(sections), [sections]);
  return (
    <List
      {...listProps}
      data={entries}
      keyExtractor={entry => entry.id}
      getItemType={entry => entry.type}
      renderItem={({ item: entry, index }) =>
        entry.type === 'header' ? (
          <View style={[styles.header, index > 0 && styles.separated]}>
            <SectionHeader
              title={entry.section.title}
              action={entry.section.action}
            />
            {entry.section.subtitle ? (
              <Text variant="detail" color="textSecondary">
                {entry.section.subtitle}
              </Text>
            ) : null}
            {entry.section.items.length === 0 && (
              <View style={styles.separated}>
                <GroupedRow isFirst isLast>
                  {entry.section.emptyRow}
                </GroupedRow>
              </View>
            )}
          </View>
        ) : (
          <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.item)}
          </GroupedRow>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  separated: { paddingTop: spacing.md },
});

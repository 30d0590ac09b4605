import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme/tokens';
import { useRefreshControl } from './useRefreshControl';

/** Items are rendered this many dp beyond the viewport. */
const DRAW_DISTANCE = 250;

export interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'refreshing'
> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => unknown;
  /** Separates the items, for a list of cards. */
  hasGaps?: boolean;
}

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

export function List<Item>({
  onRefresh,
  hasGaps = false,
  contentContainerStyle,
  ...listProps
}: ListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the first visible item, which hides items that a filter change inserts above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ItemSeparatorComponent={hasGaps ? ItemGap : undefined}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  gap: { height: spacing.md },
});

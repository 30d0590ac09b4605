import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupedRow } from '../../../components/GroupedRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { ListItem } from '../listItems';
import { styles } from '../styles';
import { ConflictCard } from './ConflictCard';
import { PendingRow } from './PendingRow';
import { UnreadableFileCard } from './UnreadableFileCard';

export function QueueItem({ item }: { item: ListItem }): ReactElement {
  const { t } = useTranslation();

  if (item.type === 'pending') {
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        <PendingRow entry={item.entry} />
      </GroupedRow>
    );
  }
  // The key stops a recycled card from inheriting a button's busy state.
  return (
    <View key={item.key} style={styles.spacedItem}>
      {item.type === 'heading' && (
        <SectionHeader title={t(`sync.${item.section}.heading`)} />
      )}
      {item.type === 'conflict' && <ConflictCard entry={item.entry} />}
      {item.type === 'unreadable' && (
        <UnreadableFileCard fileName={item.fileName} />
      )}
    </View>
  );
}

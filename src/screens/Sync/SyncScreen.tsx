import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectShouldConnect } from '../../redux/sync/selectors';
import { OfflinePermitSection } from './components/OfflinePermitSection';
import { PendingCaption } from './components/PendingCaption';
import { QueueItem } from './components/QueueItem';
import { RemindersNotice } from './components/RemindersNotice';
import { SentPanel } from './components/SentPanel';
import { SyncNotices } from './components/SyncNotices';
import { selectListItems } from './listItems';
import { styles } from './styles';
import { useManualSync } from './useManualSync';

export function SyncScreen({
  navigation,
}: AppScreenProps<'Sync'>): ReactElement {
  const { t } = useTranslation();
  const items = useAppSelector(selectListItems);
  const canSync = useAppSelector(selectShouldConnect);
  const syncManually = useManualSync();

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('sync.title')} onBack={navigation.goBack} />}
      footer={
        canSync && (
          <Button
            icon="sync"
            label={t('sync.syncNow')}
            onPress={syncManually}
          />
        )
      }
    >
      <List
        data={items}
        renderItem={({ item }) => <QueueItem item={item} />}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        onRefresh={syncManually}
        ListHeaderComponent={<SyncNotices />}
        ListEmptyComponent={<SentPanel />}
        ListFooterComponent={
          <View style={styles.listFooter}>
            <PendingCaption />
            <RemindersNotice />
            <OfflinePermitSection />
          </View>
        }
      />
    </Screen>
  );
}

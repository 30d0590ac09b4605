import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { NoResultsState } from '../../components/NoResultsState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useFirstSync } from '../../hooks/useFirstSync';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectMyLocks } from '../../redux/permits/lockSelectors';
import { LockRow } from './components/LockRow';
import { PermitRow } from './components/PermitRow';
import { buildListItems, type ListItem } from './listItems';

function renderItem({ item }: { item: ListItem }): ReactElement {
  return item.type === 'permit' ? (
    <PermitRow permit={item.permit} />
  ) : (
    <LockRow appliedLock={item.appliedLock} isLast={item.isLast} />
  );
}

export function MyLocksScreen({
  navigation,
}: AppScreenProps<'MyLocks'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const locks = useAppSelector(selectMyLocks);
  const firstSync = useFirstSync();
  const hasLocks = locks.length > 0;

  const header = (
    <Header title={t('myLocks.title')} onBack={navigation.goBack}>
      {hasLocks && (
        <SearchField
          isOnHeader
          label={t('common.search')}
          placeholder={t('myLocks.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </Header>
  );
  const empty = hasLocks ? (
    <NoResultsState onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="lock-open-outline"
      title={t('myLocks.emptyTitle')}
      message={t('myLocks.emptyMessage')}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <List
        data={buildListItems(locks, query)}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        onRefresh={firstSync.onRetry}
        ListEmptyComponent={
          <AsyncContent {...firstSync} hasData={false} empty={empty} />
        }
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { List } from '../../components/List';
import { NoResultsState } from '../../components/NoResultsState';
import { PagingFooter } from '../../components/PagingFooter';
import { PermitCard } from '../../components/PermitCard';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { CardsSkeleton } from '../../components/Skeleton';
import { useHasPermission } from '../../hooks/useHasPermission';
import type { AppNavigation } from '../../navigation/types';
import { usePermitList } from './hooks/usePermitList';
import type { PermitFilter } from './permitFilters';

export function PermitListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const canIssue = useHasPermission('issue_permit');
  const [filter, setFilter] = useState<PermitFilter>('open');
  const [query, setQuery] = useState('');
  const {
    items: permits,
    filterOptions,
    requestState,
    fetchNextPage,
  } = usePermitList(filter, query);

  const createAction = {
    icon: 'add',
    label: t('permits.list.create'),
    onPress: () => navigation.navigate('PermitForm'),
  } as const;

  const emptyState = query.trim() ? (
    <NoResultsState onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={t(`permits.list.empty.${filter}.title`)}
      message={t(`permits.list.empty.${filter}.message`)}
      action={
        canIssue && (filter === 'open' || filter === 'draft')
          ? createAction
          : undefined
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          isLarge
          title={t('permits.list.title')}
          actions={canIssue && <HeaderButton {...createAction} />}
        >
          <SearchField
            isOnHeader
            label={t('permits.list.searchLabel')}
            placeholder={t('permits.list.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </Header>
      }
    >
      <FilterChips
        label={t('permits.list.filterLabel')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      <List
        key={filter}
        hasGaps
        data={permits}
        keyExtractor={permit => permit.id}
        renderItem={({ item }) => <PermitCard permit={item} />}
        onRefresh={requestState.onRetry}
        onEndReached={fetchNextPage}
        ListEmptyComponent={
          <AsyncContent
            hasData={false}
            {...requestState}
            skeleton={<CardsSkeleton />}
            empty={emptyState}
          />
        }
        ListFooterComponent={
          permits.length > 0 ? <PagingFooter {...requestState} /> : null
        }
      />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import type { IconName } from '../../components/Icon';
import { NoResultsState } from '../../components/NoResultsState';
import { PagedRowList } from '../../components/PagedRowList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useServerSearch } from '../../hooks/useServerSearch';
import type { AppScreenProps } from '../../navigation/types';
import { useListUserPagesInfiniteQuery } from '../../services/pagedEndpoints';
import { toPagedList } from '../../services/pagedList';
import { PersonRow } from './components/PersonRow';

const FILTERS = ['all', 'expiring', 'expired', 'disabled'] as const;

type Filter = (typeof FILTERS)[number];

const emptyIcons: Record<Filter, IconName> = {
  all: 'people-outline',
  expiring: 'calendar-outline',
  expired: 'ribbon-outline',
  disabled: 'person-remove-outline',
};

export function PeopleScreen({
  navigation,
}: AppScreenProps<'People'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const [query, setQuery] = useState('');
  const search = useServerSearch(query);
  const userFilter = filter === 'all' ? undefined : filter;
  const pages = useListUserPagesInfiniteQuery({ search, filter: userFilter });

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('people.title')}
          onBack={navigation.goBack}
          actions={
            <HeaderButton
              icon="add"
              label={t('people.add')}
              onPress={() => navigation.navigate('PersonForm')}
            />
          }
        >
          <SearchField
            isOnHeader
            label={t('people.searchLabel')}
            placeholder={t('people.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </Header>
      }
    >
      <FilterChips
        label={t('people.filterLabel')}
        options={FILTERS.map(value => ({
          value,
          label: t(`people.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedRowList
        key={filter}
        list={toPagedList(pages)}
        getKey={summary => summary.user.id}
        renderRow={summary => (
          <PersonRow summary={summary} filter={userFilter} />
        )}
        empty={
          search ? (
            <NoResultsState onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon={emptyIcons[filter]}
              title={t(`people.empty.${filter}.title`)}
              message={t(`people.empty.${filter}.message`)}
            />
          )
        }
      />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Header } from '../../components/Header';
import { NoResultsState } from '../../components/NoResultsState';
import { PagedRowList } from '../../components/PagedRowList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useServerSearch } from '../../hooks/useServerSearch';
import type { AppScreenProps } from '../../navigation/types';
import type { AuditEntry } from '../../services/api';
import { useListAuditEntryPagesInfiniteQuery } from '../../services/pagedEndpoints';
import { toPagedList } from '../../services/pagedList';
import {
  AUDIT_FILTERS,
  filterEntityTypes,
  type AuditFilter,
} from './auditFilters';
import { EntryRow } from './components/EntryRow';
import { EntrySheet } from './components/EntrySheet';

export function AuditLogScreen({
  navigation,
}: AppScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'audit' });
  const [filter, setFilter] = useState<AuditFilter>('all');
  const [query, setQuery] = useState('');
  const [openEntry, setOpenEntry] = useState<AuditEntry>();
  const search = useServerSearch(query);
  const pages = useListAuditEntryPagesInfiniteQuery({
    search,
    entityTypes: filterEntityTypes[filter],
  });

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('title')} onBack={navigation.goBack}>
          <SearchField
            isOnHeader
            label={t('searchLabel')}
            placeholder={t('searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </Header>
      }
    >
      <FilterChips
        label={t('filterLabel')}
        options={AUDIT_FILTERS.map(value => ({
          value,
          label: t(`filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedRowList
        key={filter}
        list={toPagedList(pages)}
        getKey={entry => entry.id}
        renderRow={entry => (
          <EntryRow entry={entry} onPress={() => setOpenEntry(entry)} />
        )}
        empty={
          search ? (
            <NoResultsState onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          )
        }
      />
      {openEntry && (
        <EntrySheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />
      )}
    </Screen>
  );
}

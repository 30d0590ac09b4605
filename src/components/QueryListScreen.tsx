import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSearchResults } from '../hooks/useSearchResults';
import { getErrorMessage } from '../services/errorMessages';
import { spacing } from '../theme/tokens';
import { AsyncContent } from './AsyncContent';
import { Header } from './Header';
import { HeaderButton } from './HeaderButton';
import type { ListProps } from './List';
import { NoResultsState } from './NoResultsState';
import { PagingFooter } from './PagingFooter';
import type { QueryResult } from './QueryContent';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { Text } from './Text';

type ListStateProps = Pick<
  ListProps<unknown>,
  | 'onRefresh'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
>;

interface QueryListScreenProps<Item> {
  title: string;
  introduction: string;
  addButton: { label: string; onPress: () => void };
  query: QueryResult<{ items: Item[] }>;
  skeleton?: ReactNode;
  empty?: ReactNode;
  /** Renders a list of the items whose name matches the search. */
  children: (items: readonly Item[], listProps: ListStateProps) => ReactNode;
}

function getSearchFields({ name }: { name: string }): string[] {
  return [name];
}

/** The screen of a searchable list that the server returns in one response. */
export function QueryListScreen<Item extends { name: string }>({
  title,
  introduction,
  addButton,
  query: { currentData, error, isFetching, refetch },
  skeleton,
  empty,
  children,
}: QueryListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const items = currentData?.items ?? [];
  const results = useSearchResults(items, getSearchFields, searchText);
  const hasResults = results.length > 0;
  const requestState = {
    isLoading: isFetching && !currentData,
    errorMessage: error ? getErrorMessage(error) : undefined,
    onRetry: refetch,
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={title}
          onBack={navigation.goBack}
          actions={<HeaderButton icon="add" {...addButton} />}
        >
          <SearchField
            isOnHeader
            label={t('components.searchByName')}
            placeholder={t('components.searchByName')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Header>
      }
    >
      {children(results, {
        onRefresh: refetch,
        ListHeaderComponent: hasResults ? (
          <Text
            variant="detail"
            color="textSecondary"
            style={styles.introduction}
          >
            {introduction}
          </Text>
        ) : null,
        ListEmptyComponent: (
          <AsyncContent
            {...requestState}
            hasData={items.length > 0}
            skeleton={skeleton}
            empty={empty}
          >
            <NoResultsState onClear={() => setSearchText('')} />
          </AsyncContent>
        ),
        ListFooterComponent: hasResults ? (
          <PagingFooter {...requestState} />
        ) : null,
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});

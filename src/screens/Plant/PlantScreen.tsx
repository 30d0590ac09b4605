import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueFallback } from '../../components/CatalogueFallback';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useCanEditLocations } from '../../hooks/useCanEditLocations';
import { selectAllLocations } from '../../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { syncNow } from '../../redux/sync/thunks';
import { AddMenu } from './components/AddMenu';
import { PlantEmptyState } from './components/PlantEmptyState';
import { PlantTree } from './components/PlantTree';

export function PlantScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canEdit = useCanEditLocations();
  const firstSite = useAppSelector(state => selectAllLocations(state)[0]);
  const [query, setQuery] = useState('');
  const refreshPlant = (): unknown => dispatch(syncNow());

  const header = (
    <Header
      isLarge
      title={t('plant.title')}
      actions={canEdit && <AddMenu siteId={firstSite?.id} />}
    >
      {firstSite && (
        <SearchField
          isOnHeader
          label={t('plant.searchLabel')}
          placeholder={t('plant.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </Header>
  );

  return firstSite ? (
    <Screen header={header} isScrollable={false}>
      <PlantTree
        query={query.trim()}
        canEdit={canEdit}
        onClearQuery={() => setQuery('')}
        onRefresh={refreshPlant}
      />
    </Screen>
  ) : (
    <Screen header={header} onRefresh={refreshPlant}>
      <CatalogueFallback empty={<PlantEmptyState canEdit={canEdit} />} />
    </Screen>
  );
}

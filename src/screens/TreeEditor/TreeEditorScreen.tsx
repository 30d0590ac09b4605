import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueFallback } from '../../components/CatalogueFallback';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { AppScreenProps } from '../../navigation/types';
import { selectEquipment } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useGetTreeQuery } from '../../services/api';
import { TreeFallback } from '../Tree/components/TreeFallback';
import { TreeHeader } from '../Tree/components/TreeHeader';
import { TreeEditor } from './components/TreeEditor';

export function TreeEditorScreen({
  route,
}: AppScreenProps<'TreeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { equipmentId } = route.params;
  const equipment = useAppSelector(state =>
    selectEquipment(state, equipmentId),
  );
  const request = useGetTreeQuery({ id: equipmentId });

  if (equipment && request.currentData) {
    return <TreeEditor equipment={equipment} overview={request.currentData} />;
  }
  return (
    <Screen header={<TreeHeader equipment={equipment} />}>
      {equipment ? (
        <TreeFallback request={request} />
      ) : (
        <CatalogueFallback
          empty={
            <EmptyState
              icon="cube-outline"
              tone="neutral"
              title={t('catalogue.equipment.notFound.title')}
              message={t('catalogue.equipment.notFound.message')}
            />
          }
        />
      )}
    </Screen>
  );
}

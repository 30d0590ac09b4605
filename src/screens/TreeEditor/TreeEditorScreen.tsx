import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { TreeFallback } from '../../components/tree/TreeFallback';
import { TreeHeader } from '../../components/tree/TreeHeader';
import type { AppScreenProps } from '../../navigation/types';
import { selectEquipment } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useGetTreeQuery } from '../../services/api';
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

  if (!equipment) {
    return (
      <MissingRecordScreen
        headerTitle={t('tree.title')}
        icon="cube-outline"
        title={t('catalogue.equipment.notFound.title')}
        message={t('catalogue.equipment.notFound.message')}
      />
    );
  }
  if (!request.currentData) {
    return (
      <Screen header={<TreeHeader equipment={equipment} />}>
        <TreeFallback request={request} />
      </Screen>
    );
  }
  return <TreeEditor equipment={equipment} overview={request.currentData} />;
}

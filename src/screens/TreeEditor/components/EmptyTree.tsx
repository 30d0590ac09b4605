import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import type { Equipment } from '../../../services/api';
import { useActivePoints } from '../hooks/useActivePoints';

interface EmptyTreeProps {
  equipment: Equipment;
  onAddPoints: (points: CataloguePoint[]) => void;
}

export function EmptyTree({
  equipment: { id, code },
  onAddPoints,
}: EmptyTreeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useActivePoints(id);

  if (points.length === 0) {
    return (
      <EmptyState
        icon="flash-outline"
        title={t('tree.editor.noPoints.title')}
        message={t('tree.editor.noPoints.message', { code })}
        action={{
          icon: 'add',
          label: t('tree.editor.noPoints.action'),
          onPress: () =>
            navigation.navigate('EnergyPointForm', { equipmentId: id }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="git-network-outline"
      title={t('tree.editor.empty.title')}
      message={t('tree.editor.empty.message', { code })}
      action={{
        icon: 'flash',
        label: t('tree.editor.empty.action'),
        onPress: () => onAddPoints(points),
      }}
    />
  );
}

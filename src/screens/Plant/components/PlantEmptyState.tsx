import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

export function PlantEmptyState({
  canEdit,
}: {
  canEdit: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return canEdit ? (
    <EmptyState
      icon="business-outline"
      title={t('plant.empty.editorTitle')}
      message={t('plant.empty.editorMessage')}
      action={{
        label: t('plant.addSite'),
        icon: 'add',
        onPress: () => navigation.navigate('LocationForm', {}),
      }}
    />
  ) : (
    <EmptyState
      icon="business-outline"
      title={t('plant.empty.readerTitle')}
      message={t('plant.empty.readerMessage')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

export function NoQualificationTypes(): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'qualifications.types',
  });
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="school-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{
        icon: 'add',
        label: t('add'),
        onPress: () => navigation.navigate('QualificationTypeForm'),
      }}
    />
  );
}

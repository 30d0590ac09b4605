import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useHasPermission } from '../../../hooks/useHasPermission';

export function HomeEmptyState({
  isOverview,
}: {
  isOverview: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canIssue = useHasPermission('issue_permit');

  if (canIssue) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('home.empty.plantTitle')}
        message={t('home.empty.issuerMessage')}
        action={{
          label: t('home.empty.createPermit'),
          icon: 'add',
          onPress: () => navigation.navigate('PermitForm', {}),
        }}
      />
    );
  }
  const audience = isOverview ? 'plant' : 'worker';
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t(`home.empty.${audience}Title`)}
      message={t(`home.empty.${audience}Message`)}
    />
  );
}

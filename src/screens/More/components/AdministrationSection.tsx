import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';

const destinations = [
  { routeName: 'People', titleKey: 'people.title', icon: 'people-outline' },
  {
    routeName: 'QualificationTypes',
    titleKey: 'qualifications.types.title',
    icon: 'school-outline',
  },
  {
    routeName: 'Profiles',
    titleKey: 'profiles.title',
    icon: 'id-card-outline',
  },
  {
    routeName: 'Integrations',
    titleKey: 'integrations.title',
    icon: 'extension-puzzle-outline',
  },
  { routeName: 'AuditLog', titleKey: 'audit.title', icon: 'receipt-outline' },
] as const;

export function AdministrationSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('more.administration')} />
      <RowGroup>
        {destinations.map(({ routeName, titleKey, icon }) => (
          <ListRow
            key={routeName}
            title={t(titleKey)}
            subtitle={t(`more.descriptions.${routeName}`)}
            leading={<IconCircle icon={icon} />}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </>
  );
}

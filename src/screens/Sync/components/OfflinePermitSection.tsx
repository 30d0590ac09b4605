import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { OfflineReadinessLabel } from '../../../components/OfflineReadinessLabel';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinDetails } from '../../../i18n/format';
import { useAppSelector } from '../../../redux/hooks';
import { selectOfflinePermits } from '../../../redux/offlineUse/selectors';

export function OfflinePermitSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permits = useAppSelector(selectOfflinePermits);

  if (permits.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('sync.offlineUse.heading')} />
      <RowGroup>
        {permits.map(({ id, title, number, equipmentCode }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={joinDetails(number, equipmentCode)}
            leading={<IconCircle icon="document-text-outline" />}
            onPress={() =>
              navigation.navigate('PermitDetail', { permitId: id })
            }
          >
            <OfflineReadinessLabel permitId={id} />
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { PermitBadge } from '../../../components/PermitBadge';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextCard } from '../../../components/TextCard';
import { joinDetails } from '../../../i18n/format';
import type { AppNavigation } from '../../../navigation/types';
import type { Permit } from '../../../services/api';
import { useOverlappingPermits } from '../hooks/useOverlappingPermits';
import { styles } from '../styles';
import { isShutdownDue } from './CurrentInstructions';

export function AboutSection({ permit }: { permit: Permit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const overlappingPermits = useOverlappingPermits(permit);

  return (
    <View style={styles.listFooter}>
      {overlappingPermits.length > 0 && (
        <>
          <SectionHeader title={t('permitDetail.about.otherPermits')} />
          <RowGroup>
            {overlappingPermits.map(other => (
              <ListRow
                key={other.id}
                title={other.title}
                subtitle={joinDetails(other.number, other.equipmentCode)}
                trailing={<PermitBadge permit={other} />}
                onPress={() =>
                  navigation.push('PermitDetail', { permitId: other.id })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t('permitDetail.about.title')} />
      <RowGroup>
        <ListRow
          title={permit.title}
          subtitle={permit.description}
          leading={<IconCircle icon="construct-outline" size={36} />}
        />
        <ListRow
          title={joinDetails(permit.equipmentCode, permit.equipmentName)}
          subtitle={t('permitDetail.about.treeVersion', {
            version: permit.treeVersion,
          })}
          leading={<IconCircle icon="cube-outline" size={36} />}
          onPress={() =>
            navigation.navigate('EquipmentDetail', {
              equipmentId: permit.equipmentId,
            })
          }
        />
      </RowGroup>
      {!isShutdownDue(permit) && (
        <TextCard
          icon="power"
          title={t('permitDetail.about.shutdown')}
          text={permit.shutdownInstructions}
        />
      )}
    </View>
  );
}

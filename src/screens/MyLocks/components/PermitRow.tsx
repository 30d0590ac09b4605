import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupedRow } from '../../../components/GroupedRow';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PermitBadge } from '../../../components/PermitBadge';
import { isPermitActive, type PermitView } from '../../../domain/permitView';
import { joinDetails } from '../../../i18n/format';
import { styles } from '../styles';

export function PermitRow({ permit }: { permit: PermitView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCancelled = permit.state === 'cancelled';
  return (
    <GroupedRow isFirst isLast={false}>
      <ListRow
        title={permit.title}
        subtitle={joinDetails(permit.number, permit.equipmentCode)}
        trailing={<PermitBadge permit={permit} />}
        onPress={() =>
          navigation.navigate('PermitDetail', { permitId: permit.id })
        }
      />
      {!isPermitActive(permit) && (
        <View style={styles.hint}>
          <Notice
            tone="primary"
            message={t(
              isCancelled ? 'myLocks.cancelledHint' : 'myLocks.removeHint',
            )}
          />
        </View>
      )}
    </GroupedRow>
  );
}

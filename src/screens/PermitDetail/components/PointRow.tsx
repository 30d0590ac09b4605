import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { StateMarker } from '../../../components/StateMarker';
import { Text } from '../../../components/Text';
import type { PermitView } from '../../../domain/permitView';
import { joinDetails } from '../../../i18n/format';
import { formatMarkerState } from '../../../i18n/formatMarkerState';
import {
  findNextTest,
  findUnconfirmedStep,
  type PointGroup,
} from '../pointGroups';
import { listPointLines } from '../pointLines';
import { styles } from '../styles';

interface PointRowProps {
  permit: PermitView;
  group: PointGroup;
  isLive: boolean;
}

export function PointRow({
  permit,
  group,
  isLive,
}: PointRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { point } = group;
  const { markerState = 'unlocked' } = point;
  const title = joinDetails(point.code, point.name);
  const lines = listPointLines(permit, group);
  const unconfirmedStep = findUnconfirmedStep(permit, group);

  const badges: ComponentProps<typeof Badge>[] = [];
  if (point.isPendingSync) {
    badges.push({
      label: t('common.pendingSync'),
      icon: 'cloud-upload-outline',
    });
  }
  if (unconfirmedStep) {
    badges.push({
      label: t('common.scanToConfirm'),
      icon: 'radio-outline',
      tone: 'warning',
    });
  }

  function openPoint(): void {
    if (permit.isOpen) {
      const { pointId } =
        findNextTest(permit, group) ?? unconfirmedStep ?? point;
      navigation.navigate('PointAction', { permitId: permit.id, pointId });
    } else {
      navigation.navigate('PointDetail', { pointId: point.pointId });
    }
  }

  return (
    <ListRow
      title={title}
      label={[
        title,
        formatMarkerState(markerState, isLive),
        ...lines.map(line => line.text),
        ...badges.map(badge => badge.label),
      ].join(', ')}
      leading={<StateMarker state={markerState} isLive={isLive} />}
      onPress={openPoint}
    >
      {lines.map(({ text, tone }, index) => (
        <Text
          key={index}
          variant={tone ? 'label' : 'detail'}
          color={tone ?? 'textSecondary'}
          numberOfLines={3}
        >
          {text}
        </Text>
      ))}
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </ListRow>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, Vibration, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Circle } from '../../components/Circle';
import { Icon } from '../../components/Icon';
import { Pulse } from '../../components/Pulse';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIssuerCall } from '../../hooks/useIssuerCall';
import { joinDetails } from '../../i18n/format';
import type { Permit } from '../../services/api';
import { AlarmButton } from './components/AlarmButton';
import { useStyles } from './styles';

const VIBRATION_PATTERN_MS = [0, 600, 400];
const HALO_KEYFRAMES = { from: { transform: [{ scale: 0.85 }] } };

interface StopWorkAlarmScreenProps {
  permit: Permit;
  onAcknowledge: () => void;
}

export function StopWorkAlarmScreen({
  permit,
  onAcknowledge,
}: StopWorkAlarmScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const issuerCall = useIssuerCall(permit);
  const title = t('permitLifecycle.alarm.title');
  const message = t('permitLifecycle.alarm.message', {
    equipmentCode: permit.equipmentCode,
  });
  useAnnouncement([title, message, permit.stopWorkReason]);

  useEffect(() => {
    Keyboard.dismiss();
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, []);

  return (
    <View
      role="alertdialog"
      aria-label={title}
      aria-modal
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Circle size={156}>
          <Pulse keyframes={HALO_KEYFRAMES} style={styles.halo} />
          <Circle size={112} style={styles.symbol}>
            <Icon name="hand-left" size={60} color="dangerFill" />
          </Circle>
        </Circle>
        <Text role="heading" variant="display" color="onDangerFill" isCentered>
          {title}
        </Text>
        <Text variant="heading" color="onDangerFill" isCentered>
          {message}
        </Text>
        <View style={styles.details}>
          <Text variant="bodyStrong" color="onDangerFill">
            {permit.stopWorkReason}
          </Text>
          <View>
            <Text variant="detail" color="onDangerFill">
              {joinDetails(permit.equipmentCode, permit.equipmentName)}
            </Text>
            <Text variant="detail" color="onDangerFill">
              {joinDetails(permit.number, permit.title)}
            </Text>
          </View>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {issuerCall && <AlarmButton icon="call" {...issuerCall} />}
        <AlarmButton
          isFilled
          label={t('common.acknowledge')}
          onPress={onAcknowledge}
        />
      </View>
    </View>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { MarkerProgressBar } from '../../../components/MarkerProgressBar';
import { getPermitBadgeProps } from '../../../components/PermitBadge';
import { ShowOnPlanButton } from '../../../components/plan/ShowOnPlanButton';
import { Text } from '../../../components/Text';
import type { PermitView } from '../../../domain/permitView';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { formatWindow, joinDetails } from '../../../i18n/format';
import { describeProgress } from '../../../i18n/permitText';
import { getTitleVariant } from '../../../theme/getTitleVariant';
import { useColors } from '../../../theme/useColors';
import { styles } from '../styles';

interface PermitHeaderProps {
  permit: PermitView;
  isLive: boolean;
  isBusy: boolean;
  onOpenMenu?: () => void;
}

export function PermitHeader({
  permit,
  isLive,
  isBusy,
  onOpenMenu,
}: PermitHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isFocused = useIsFocused();
  const badgeProps = getPermitBadgeProps(permit, isLive);
  const progress = describeProgress(permit);
  useChangeAnnouncement(
    isFocused && isLive ? joinDetails(badgeProps.label, progress) : undefined,
  );

  // A second button would make the permit's number wrap, so a menu lists the plan itself.
  const button = onOpenMenu ? (
    <HeaderButton
      icon="ellipsis-horizontal"
      label={t('permitDetail.actions')}
      onPress={onOpenMenu}
    />
  ) : (
    <ShowOnPlanButton permitId={permit.id} />
  );
  const actions = isBusy ? (
    <ActivityIndicator
      aria-hidden
      color={colors.onHeader}
      style={styles.headerSpinner}
    />
  ) : (
    button
  );

  return (
    <Header title={permit.number} onBack={navigation.goBack} actions={actions}>
      <View>
        <Text
          variant={getTitleVariant(permit.title, 'title')}
          color="onHeader"
          numberOfLines={2}
        >
          {permit.title}
        </Text>
        <View style={styles.summary}>
          <Text
            variant="detail"
            color="onHeaderSecondary"
            style={styles.shrinking}
          >
            {joinDetails(
              permit.equipmentCode,
              formatWindow(permit.plannedStart, permit.plannedEnd),
            )}
          </Text>
          <Badge {...badgeProps} />
        </View>
      </View>
      {permit.isOpen && (
        <MarkerProgressBar
          isOnHeader
          counts={permit.markerCounts}
          isLive={isLive}
          label={progress}
        />
      )}
    </Header>
  );
}

import { useNavigation } from '@react-navigation/native';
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
import { formatWindow, joinDetails } from '../../../i18n/format';
import { describeProgress } from '../../../i18n/permitText';
import { useColors } from '../../../theme/useColors';
import { styles } from '../styles';

// The header does not scroll, so at a larger scale it would leave no room for the list.
const MAX_TEXT_SCALE = 1.25;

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
          variant="title"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {permit.title}
        </Text>
        <View style={styles.summary}>
          <Text
            variant="detail"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.shrinking}
          >
            {joinDetails(
              permit.equipmentCode,
              formatWindow(permit.plannedStart, permit.plannedEnd),
            )}
          </Text>
          <Badge {...getPermitBadgeProps(permit, isLive)} />
        </View>
      </View>
      {permit.isOpen && (
        <MarkerProgressBar
          isOnHeader
          counts={permit.markerCounts}
          isLive={isLive}
          label={describeProgress(permit)}
        />
      )}
    </Header>
  );
}

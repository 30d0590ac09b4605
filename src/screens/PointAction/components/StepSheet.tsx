import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EnergyTypeIcon } from '../../../components/EnergyTypeIcon';
import { MarkerBadge } from '../../../components/MarkerBadge';
import { SheetFrame } from '../../../components/SheetFrame';
import { Text } from '../../../components/Text';
import type { PointView } from '../../../domain/permitView';
import { joinDetails } from '../../../i18n/format';
import { getTitleVariant } from '../../../theme/getTitleVariant';
import { usePointAction } from '../PointActionContext';
import { useStyles } from '../styles';

interface StepSheetProps {
  step: PointView;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet headed by the step's code and its energy point's current state. */
export function StepSheet({
  step,
  footer,
  children,
}: StepSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { lockStep, isLive } = usePointAction();
  const subtitle =
    step.kind === 'test'
      ? t('pointAction.test.subtitle', { code: lockStep.code })
      : joinDetails(step.name, step.energyMagnitude);

  return (
    <SheetFrame label={step.code} onClose={navigation.goBack} footer={footer}>
      <View style={styles.heading}>
        <EnergyTypeIcon energyType={step.energyType} size={48} />
        <View style={styles.headingBody}>
          <View style={styles.headingText}>
            <Text
              role="heading"
              variant={getTitleVariant(step.code, 'heading')}
            >
              {step.code}
            </Text>
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          <MarkerBadge
            state={lockStep.markerState ?? 'unlocked'}
            isLive={isLive}
          />
        </View>
      </View>
      {children}
    </SheetFrame>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Circle } from '../../../components/Circle';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useSetupSteps, type SetupStep } from '../hooks/useSetupSteps';

const MARKER_SIZE = 28;

const appearances = {
  done: { fill: 'primaryContainer', glyph: 'primary' },
  active: { fill: 'primary', glyph: 'onPrimary' },
  pending: { fill: 'neutralContainer', glyph: 'neutral' },
} as const;

interface SetupGuideProps {
  /** Displayed when no step remains. */
  fallback: ReactElement;
}

export function SetupGuide({ fallback }: SetupGuideProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = useSetupSteps();
  const activeStep = steps.find(step => !step.isDone);

  if (!activeStep) {
    return fallback;
  }
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('plant.setup.title')}
        </Text>
        <Badge
          tone="primary"
          label={t('plant.setup.progress', {
            doneCount: steps.filter(step => step.isDone).length,
            count: steps.length,
          })}
        />
      </View>
      <View>
        {steps.map((step, index) => (
          <StepRow
            key={step.name}
            step={step}
            position={index + 1}
            isActive={step === activeStep}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

interface StepRowProps {
  step: SetupStep;
  position: number;
  isActive: boolean;
  isLast: boolean;
}

function StepRow({
  step: { name, isDone, isIndependent, openScreen },
  position,
  isActive,
  isLast,
}: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const inactiveStatus = isDone ? 'done' : 'pending';
  const status = isActive ? 'active' : inactiveStatus;
  const { fill, glyph } = appearances[status];
  const label = t(`plant.setup.${name}.title`);

  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <Circle size={MARKER_SIZE} fill={colors[fill]}>
          {isDone ? (
            <Icon name="checkmark" size={18} color={glyph} />
          ) : (
            <Text variant="label" color={glyph} allowFontScaling={false}>
              {position}
            </Text>
          )}
        </Circle>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.body, !isLast && styles.separated]}>
        <View style={styles.stepTitle}>
          <Text
            aria-label={t(`components.checklist.${status}`, { label })}
            variant={isActive ? 'bodyStrong' : 'body'}
            color={isActive ? 'text' : 'textSecondary'}
          >
            {label}
          </Text>
          {status === 'pending' && isIndependent && (
            <TextLink
              label={t(`plant.setup.${name}.action`)}
              onPress={openScreen}
            />
          )}
        </View>
        {isActive && (
          <>
            <Text
              variant="detail"
              color="textSecondary"
              style={styles.separated}
            >
              {t(`plant.setup.${name}.message`)}
            </Text>
            <Button
              label={t(`plant.setup.${name}.action`)}
              onPress={openScreen}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  step: { flexDirection: 'row', gap: spacing.md },
  stepTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1, paddingTop: 3 },
  separated: { paddingBottom: spacing.md },
}));

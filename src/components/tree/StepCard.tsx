import type { ReactElement, ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PressableScale } from '../PressableScale';
import { Text } from '../Text';
import { getIndent, useStyles } from './styles';
import type { StepItem } from './useStepItems';

// The text wraps below the step number when it would have less than this width.
const MIN_TEXT_WIDTH = 100;

interface StepCardProps {
  step: StepItem;
  errorMessage?: string;
  maxInstructionLines?: number;
  onPress?: () => void;
  trailing?: ReactNode;
  /** Controls below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StepCard({
  step,
  errorMessage,
  maxInstructionLines,
  onPress,
  trailing,
  children,
  style,
}: StepCardProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isLock = step.kind === 'lock';
  const detail = errorMessage ?? step.detail;
  const label = [`${step.number} ${step.title}`, detail, step.instruction]
    .filter(Boolean)
    .join(', ');

  const summary = (
    <>
      <View style={[styles.number, isLock && styles.lockNumber]}>
        <Text variant="label" color={isLock ? 'primary' : 'neutral'} isCentered>
          {step.number}
        </Text>
      </View>
      <View
        style={[styles.summaryText, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        <Text variant="bodyStrong">{step.title}</Text>
        {detail ? (
          <Text
            variant={errorMessage ? 'label' : 'detail'}
            color={errorMessage ? 'danger' : 'textSecondary'}
          >
            {detail}
          </Text>
        ) : null}
        {step.instruction ? (
          <View style={styles.instruction}>
            <Text variant="detail" numberOfLines={maxInstructionLines}>
              {step.instruction}
            </Text>
          </View>
        ) : null}
      </View>
    </>
  );

  return (
    <View
      style={[
        styles.card,
        { marginLeft: getIndent(step.depth) },
        errorMessage !== undefined && styles.invalidCard,
        style,
      ]}
    >
      <View style={styles.cardBody}>
        {onPress ? (
          <PressableScale
            label={label}
            onPress={onPress}
            style={styles.summary}
          >
            {summary}
          </PressableScale>
        ) : (
          <View
            accessible
            role="group"
            aria-label={label}
            style={styles.summary}
          >
            {summary}
          </View>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

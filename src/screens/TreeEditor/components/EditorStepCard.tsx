import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { StepCard } from '../../../components/tree/StepCard';
import { useStyles } from '../styles';

// Keeps a card short enough to drag. The step's sheet displays the whole instruction.
const MAX_INSTRUCTION_LINES = 3;

interface EditorStepCardProps extends Omit<
  ComponentProps<typeof StepCard>,
  'trailing' | 'maxInstructionLines'
> {
  hasHandle: boolean;
}

export function EditorStepCard({
  hasHandle,
  children,
  ...cardProps
}: EditorStepCardProps): ReactElement {
  const styles = useStyles();
  return (
    <StepCard
      {...cardProps}
      maxInstructionLines={MAX_INSTRUCTION_LINES}
      trailing={
        hasHandle && (
          <View style={styles.handle}>
            <Icon name="reorder-three" size={26} color="textSecondary" />
          </View>
        )
      }
    >
      {children ? <View style={styles.cardFooter}>{children}</View> : null}
    </StepCard>
  );
}

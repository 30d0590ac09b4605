import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { Badge } from '../../../components/Badge';
import type { Translation } from '../hooks/useHandleGesture';
import type { StepDrag } from '../stepDrag';
import { useStyles } from '../styles';
import { EditorStepCard } from './EditorStepCard';

interface LiftedStepProps {
  drag: StepDrag;
  /** The number that the step has if it is dropped now. */
  number: string;
  translation: SharedValue<Translation>;
}

/** The dragged card. It follows the pointer on the UI thread. */
export function LiftedStep({
  drag,
  number,
  translation,
}: LiftedStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const translationStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.liftedLayer, { top: drag.startCardY }, translationStyle]}
    >
      <EditorStepCard
        hasHandle
        step={{ ...drag.step, number }}
        style={styles.liftedCard}
      />
      {drag.descendantCount > 0 && (
        <View style={styles.descendantBadge}>
          <Badge
            isOutlined
            tone="primary"
            label={t('tree.editor.descendants', {
              count: drag.descendantCount,
            })}
          />
        </View>
      )}
    </Animated.View>
  );
}

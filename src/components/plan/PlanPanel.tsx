import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../theme/createThemedStyles';
import {
  MaxFontScaleContext,
  maxFontScales,
} from '../../theme/MaxFontScaleContext';
import { radius, spacing } from '../../theme/tokens';

/** The panel below a PlanCanvas. With large text it scrolls instead of displacing the plan. */
export function PlanPanel({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.xs;

  return (
    <View style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <MaxFontScaleContext value={maxFontScales.imageControls}>
          {children}
        </MaxFontScaleContext>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    maxHeight: '52%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 -2px 12px rgba(17, 24, 39, 0.12)',
  },
  content: { paddingHorizontal: spacing.gutter },
}));

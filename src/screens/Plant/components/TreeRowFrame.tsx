import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GroupedRow } from '../../../components/GroupedRow';
import { spacing } from '../../../theme/tokens';
import { styles } from '../styles';

/** Deeper rows are not indented further, which leaves room for their text. */
const MAX_INDENT_DEPTH = 5;

interface TreeRowFrameProps {
  depth: number;
  /** Whether the row is the last of its site. */
  isLast: boolean;
  children: ReactNode;
}

/** Draws each site as a card, and indents the row by its depth. */
export function TreeRowFrame({
  depth,
  isLast,
  children,
}: TreeRowFrameProps): ReactElement {
  const indent = Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg;
  return (
    <View style={isLast && styles.lastRow}>
      <GroupedRow isFirst={depth === 0} isLast={isLast} indent={indent}>
        <View style={styles.row}>{children}</View>
      </GroupedRow>
    </View>
  );
}

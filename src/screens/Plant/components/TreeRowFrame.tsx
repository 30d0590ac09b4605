import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GroupedRow } from '../../../components/GroupedRow';
import { useStyles } from '../styles';

/** Deeper rows are not indented further, which leaves room for their text. */
const MAX_INDENT_DEPTH = 5;

interface TreeRowFrameProps {
  depth: number;
  /** Whether the row is the last of its site. */
  isLast: boolean;
  children: ReactNode;
}

/** Draws each site as a card, and a vertical guide for each ancestor of the row. */
export function TreeRowFrame({
  depth,
  isLast,
  children,
}: TreeRowFrameProps): ReactElement {
  const styles = useStyles();
  const guideCount = Math.min(depth, MAX_INDENT_DEPTH);
  return (
    <View style={isLast && styles.lastRow}>
      <GroupedRow isFirst={depth === 0} isLast={isLast}>
        <View style={styles.row}>
          {Array.from({ length: guideCount }, (_, index) => (
            <View key={index} style={styles.guide} />
          ))}
          {children}
        </View>
      </GroupedRow>
    </View>
  );
}

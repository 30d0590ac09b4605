import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import { GestureDetector, ScrollView } from 'react-native-gesture-handler';

import { List } from '../../../components/List';
import { getIndent } from '../../../components/tree/styles';
import type { StepItem } from '../../../components/tree/useStepItems';
import type { StepPosition } from '../../../domain/treeMoves';
import { useHandleGesture } from '../hooks/useHandleGesture';
import { useStepDrag } from '../hooks/useStepDrag';
import { listDragRows } from '../stepDrag';
import { useStyles } from '../styles';
import { LiftedStep } from './LiftedStep';

interface DraggableStepListProps {
  listRef: RefObject<FlashListRef<StepItem> | null>;
  items: readonly StepItem[];
  isDraggable: boolean;
  renderStep: (step: StepItem) => ReactElement;
  onDrop: (stepId: string, position: StepPosition) => void;
  empty: ReactElement;
  footer?: ReactElement;
}

export function DraggableStepList({
  listRef,
  items,
  isDraggable,
  renderStep,
  onDrop,
  empty,
  footer,
}: DraggableStepListProps): ReactElement {
  const styles = useStyles();
  const { drag, ...dragCallbacks } = useStepDrag(listRef, items, onDrop);
  const { gesture, gestureRef, translation } = useHandleGesture(
    dragCallbacks,
    isDraggable,
  );
  const rows = useMemo(
    () => (drag ? listDragRows(drag) : items),
    [drag, items],
  );
  const placeholderRow = drag && rows[drag.position.index];

  // The invisible card gives the placeholder its height, at any text size. Its wrapper is never
  // flattened, because an opacity change would then reparent the touched native view.
  function renderRow(row: StepItem): ReactElement {
    const isPlaceholder = row === placeholderRow;
    return (
      <View>
        <View collapsable={false} style={isPlaceholder && styles.invisible}>
          {renderStep(row)}
        </View>
        {isPlaceholder && (
          <View style={[styles.placeholder, { left: getIndent(row.depth) }]} />
        )}
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <List
          ref={listRef}
          data={rows}
          keyExtractor={row => row.id}
          renderItem={({ item }) => renderRow(item)}
          // On iOS, a plain scroll view would take a fast drag from the handle.
          renderScrollComponent={ScrollView}
          overrideProps={{ waitFor: gestureRef }}
          ListEmptyComponent={empty}
          ListFooterComponent={footer}
          // Replaces the hidden descendants, so that the scroll offset stays valid.
          ListFooterComponentStyle={{ paddingBottom: drag?.descendantsHeight }}
        />
        {drag && placeholderRow && (
          <LiftedStep
            drag={drag}
            number={placeholderRow.number}
            translation={translation}
          />
        )}
      </View>
    </GestureDetector>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { StepItem } from '../../../components/tree/useStepItems';
import {
  findMovePosition,
  removeStep,
  type MoveDirection,
  type StepPosition,
} from '../../../domain/treeMoves';
import { findParent, getSubtree } from '../../../domain/treeOutline';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { selectPoint } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { TreeDraft } from '../hooks/useTreeDraft';
import { InstructionSheet } from './InstructionSheet';

const moveIcons: Record<MoveDirection, IconName> = {
  up: 'arrow-up',
  down: 'arrow-down',
  outdent: 'arrow-back',
  indent: 'arrow-forward',
};

interface StepSheetProps {
  step: StepItem;
  items: readonly StepItem[];
  updateOutline: TreeDraft['updateOutline'];
  onMove: (position: StepPosition) => void;
  onClose: () => void;
}

/** The actions of one step. It stays open after a move, so that moves can be repeated. */
export function StepSheet({
  step,
  items,
  updateOutline,
  onMove,
  onClose,
}: StepSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const point = useAppSelector(state => selectPoint(state, step.pointId));
  const [isEditingInstruction, setIsEditingInstruction] = useState(false);
  const { id, number, title } = step;
  const parent = findParent(items, id);
  const positionText = parent
    ? t('tree.step.nestedPosition', { number, parent: parent.title })
    : t('tree.step.topLevelPosition', { number });
  useAnnouncement([positionText]);

  function setInstruction(text: string): void {
    const instruction = text || undefined;
    updateOutline(outline =>
      outline.map(other =>
        other.id === id ? { ...other, instruction } : other,
      ),
    );
  }

  async function confirmRemoval(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('tree.step.removeTitle', { title }),
      message: t('tree.step.removeMessage', {
        count: getSubtree(items, id).descendantCount,
      }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updateOutline(outline => removeStep(outline, id));
    }
  }

  function renderMoveButton(direction: MoveDirection): ReactElement {
    const position = findMovePosition(items, id, direction);
    return (
      <Button
        variant="secondary"
        icon={moveIcons[direction]}
        label={t(`tree.step.moves.${direction}`)}
        isDisabled={!position}
        onPress={() => position && onMove(position)}
      />
    );
  }

  if (isEditingInstruction) {
    return (
      <InstructionSheet
        title={title}
        label={t('tree.instructions.step.label')}
        hint={t('tree.instructions.step.hint')}
        initialText={step.instruction ?? ''}
        onChange={setInstruction}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      label={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{positionText}</Text>
      </View>
      <ButtonRow>
        {renderMoveButton('up')}
        {renderMoveButton('down')}
      </ButtonRow>
      <ButtonRow>
        {renderMoveButton('outdent')}
        {renderMoveButton('indent')}
      </ButtonRow>
      <View>
        <ListRow
          title={t(
            step.instruction
              ? 'tree.step.editInstruction'
              : 'tree.step.addInstruction',
          )}
          subtitle={step.instruction}
          leading={<IconCircle icon="create-outline" size={40} />}
          onPress={() => setIsEditingInstruction(true)}
        />
        {point && (
          <ListRow
            title={t('tree.step.openPoint')}
            subtitle={point.method}
            leading={<IconCircle icon="open-outline" size={40} />}
            onPress={() =>
              navigation.navigate('PointDetail', { pointId: point.id })
            }
          />
        )}
        <ListRow
          title={t('tree.step.remove')}
          titleColor="danger"
          leading={<IconCircle icon="trash-outline" tone="danger" size={40} />}
          onPress={confirmRemoval}
        />
      </View>
    </Sheet>
  );
}

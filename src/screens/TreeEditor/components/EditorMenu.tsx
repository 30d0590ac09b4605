import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderMenu } from '../../../components/HeaderMenu';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import type { TreeDraft } from '../hooks/useTreeDraft';
import {
  instructionFields,
  type InstructionFieldName,
} from '../instructionFields';

interface EditorMenuProps {
  draft: TreeDraft;
  hasSavedDraft: boolean;
  onEditInstructions: (name: InstructionFieldName) => void;
  onDiscard: () => void;
}

export function EditorMenu({
  draft,
  hasSavedDraft,
  onEditInstructions,
  onDiscard,
}: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();

  return (
    <HeaderMenu
      label={t('tree.editor.menu')}
      title={t('tree.editor.menu')}
      actions={[
        {
          label: t('tree.editor.undo'),
          icon: 'arrow-undo-outline',
          disabledReason: draft.canUndo
            ? undefined
            : t('tree.editor.nothingToUndo'),
          onPress: draft.undoEdit,
        },
        ...instructionFields.map(({ name, icon }) => ({
          label: t(`tree.instructions.${name}.label`),
          icon,
          onPress: () => onEditInstructions(name),
        })),
        {
          label: t('tree.discard.action'),
          icon: 'trash-outline',
          isDestructive: true,
          disabledReason: hasSavedDraft
            ? offlineReason
            : t('tree.discard.noDraft'),
          onPress: onDiscard,
        },
      ]}
    />
  );
}

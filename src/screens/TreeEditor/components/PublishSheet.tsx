import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { listUnusedPoints } from '../../../domain/treePoints';
import { formatList } from '../../../i18n/format';
import { formatPointName } from '../../../i18n/formatPoint';
import type { Equipment } from '../../../services/api';
import { useActivePoints } from '../hooks/useActivePoints';
import type { TreeDraft } from '../hooks/useTreeDraft';

interface PublishSheetProps {
  equipment: Equipment;
  draft: TreeDraft;
  onPublish: () => Promise<void>;
  onClose: () => void;
}

export function PublishSheet({
  equipment,
  draft,
  onPublish,
  onClose,
}: PublishSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outline } = draft.content;
  const omittedNames = listUnusedPoints(outline, useActivePoints(equipment.id))
    .filter(point => 'equipmentId' in point)
    .map(point => `${point.code} (${formatPointName(point)})`);
  const title = t('tree.publish.title', { code: equipment.code });

  return (
    <Sheet
      isOpen
      label={title}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('tree.publish.confirm', { version: draft.version })}
            onPress={() => onPublish().then(onClose)}
          />
          <Button
            variant="secondary"
            label={t('components.unsavedChanges.keepEditing')}
            onPress={onClose}
          />
        </>
      }
    >
      {omittedNames.length > 0 && (
        <Notice
          tone="warning"
          title={t('tree.publish.omittedTitle', { count: omittedNames.length })}
          message={t('tree.publish.omittedMessage', {
            points: formatList(omittedNames),
          })}
        />
      )}
      <Text color="textSecondary">
        {t('tree.publish.message', { count: outline.length })}
      </Text>
    </Sheet>
  );
}

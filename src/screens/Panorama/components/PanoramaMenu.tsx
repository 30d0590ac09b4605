import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderMenu } from '../../../components/HeaderMenu';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import {
  useDeletePanoramaMutation,
  type Panorama,
} from '../../../services/api';
import { RenameSheet } from './RenameSheet';

/** The header button that renames or deletes a view. */
export function PanoramaMenu({
  panorama,
}: {
  panorama: Panorama;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMutation = useConfirmedMutation();
  const disabledReason = useOfflineReason();
  const [deletePanorama] = useDeletePanoramaMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name } = panorama;

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await runMutation({
      title: t('catalogue.commands.delete.title', { name }),
      message: t('panorama.menu.deleteMessage'),
      confirmLabel: t('common.delete'),
      sendRequest: () => deletePanorama({ id }),
      successMessage: t('catalogue.commands.delete.done', { name }),
    });
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <HeaderMenu
        label={t('panorama.menu.open')}
        title={name}
        actions={[
          {
            label: t('panorama.menu.rename'),
            icon: 'pencil',
            disabledReason,
            onPress: () => setIsRenaming(true),
          },
          {
            label: t('panorama.menu.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            disabledReason,
            onPress: confirmDeletion,
          },
        ]}
      />
      {isRenaming && (
        <RenameSheet panorama={panorama} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

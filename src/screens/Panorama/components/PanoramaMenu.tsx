import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../../components/ActionMenu';
import { HeaderButton } from '../../../components/HeaderButton';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useToast } from '../../../hooks/useToast';
import {
  useDeletePanoramaMutation,
  type Panorama,
} from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';
import { RenameSheet } from './RenameSheet';

/** The header button that renames or deletes a view. */
export function PanoramaMenu({
  panorama,
}: {
  panorama: Panorama;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const disabledReason = useOfflineReason();
  const [deletePanorama] = useDeletePanoramaMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename'>();
  const { id, name } = panorama;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('panorama.menu.deleteTitle', { name }),
      message: t('panorama.menu.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deletePanorama({ id });
    if (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    } else {
      showToast({ message: t('panorama.menu.deleted', { name }) });
      navigation.goBack();
    }
  }

  return (
    <>
      <HeaderButton
        icon="ellipsis-horizontal"
        label={t('panorama.menu.open')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(undefined)}
        title={name}
        actions={[
          {
            label: t('panorama.menu.rename'),
            icon: 'pencil',
            disabledReason,
            onPress: () => setOpenSheet('rename'),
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
      {openSheet === 'rename' && (
        <RenameSheet
          panorama={panorama}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useConfirmedMutation,
  type ConfirmedMutation,
} from '../../hooks/useConfirmedMutation';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { Button } from '../Button';

interface DeleteRecordButtonProps {
  label: string;
  disabledReason?: string;
  deletion: Omit<ConfirmedMutation, 'confirmLabel'>;
  /** Disables the form's unsaved changes guard. */
  allowLeaving: () => void;
}

/** Deletes the record that a form edits, after confirmation, and leaves the form. */
export function DeleteRecordButton({
  label,
  disabledReason,
  deletion,
  allowLeaving,
}: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const runMutation = useConfirmedMutation();

  async function deleteRecord(): Promise<void> {
    const isDeleted = await runMutation({
      ...deletion,
      confirmLabel: t('common.delete'),
    });
    if (isDeleted && navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="secondary"
      icon="trash-outline"
      label={label}
      disabledReason={disabledReason ?? offlineReason}
      onPress={deleteRecord}
    />
  );
}

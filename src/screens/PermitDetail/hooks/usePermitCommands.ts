import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../hooks/useConfirmation';
import { useToast } from '../../../hooks/useToast';
import {
  useCancelPermitMutation,
  useDeletePermitMutation,
  useReleasePermitMutation,
  useResumePermitMutation,
  useWithdrawPermitMutation,
  type Permit,
} from '../../../services/api';
import { isRefusal, toApiError } from '../../../services/apiError';
import { getErrorMessage } from '../../../services/errorMessages';
import type { PermitCommand } from '../types';

const DESTRUCTIVE_COMMANDS: PermitCommand[] = ['withdraw', 'cancel', 'delete'];

interface PermitCommands {
  runCommand: (command: PermitCommand) => Promise<void>;
  isRunning: boolean;
}

export function usePermitCommands({
  id,
  number,
  title,
  equipmentCode,
}: Permit): PermitCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const [release] = useReleasePermitMutation();
  const [withdraw] = useWithdrawPermitMutation();
  const [cancel] = useCancelPermitMutation();
  const [resume] = useResumePermitMutation();
  const [deletePermit] = useDeletePermitMutation();
  const mutations = { release, withdraw, cancel, resume, delete: deletePermit };

  async function runCommand(command: PermitCommand): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`permitLifecycle.${command}.title`, { number }),
      message: t(`permitLifecycle.${command}.message`, {
        title,
        equipmentCode,
      }),
      confirmLabel: t(`permitLifecycle.${command}.action`),
      cancelLabel: t(`permitLifecycle.${command}.dismiss`),
      isDestructive: DESTRUCTIVE_COMMANDS.includes(command),
    });
    if (!isConfirmed) {
      return;
    }

    setIsRunning(true);
    const { error } = await mutations[command]({ id });
    setIsRunning(false);

    if (error) {
      const isResumeUnknown =
        command === 'resume' && !isRefusal(toApiError(error));
      showToast({
        tone: 'danger',
        message: isResumeUnknown
          ? t('permitLifecycle.start.unknownTitle')
          : getErrorMessage(error),
      });
      return;
    }
    showToast({ message: t(`permitLifecycle.${command}.done`, { number }) });
    if (command === 'delete' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { runCommand, isRunning };
}

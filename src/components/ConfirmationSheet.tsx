import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmationOptions } from '../hooks/useConfirmation';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmationSheetProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      label={title}
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../hooks/useOfflineReason';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface MutationSheetProps {
  title: string;
  submitButton: ButtonProps;
  errorMessage?: string;
  hasCancelButton?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that submits an online-only request and shows its error above the button. */
export function MutationSheet({
  title,
  submitButton,
  errorMessage,
  hasCancelButton = false,
  onClose,
  children,
}: MutationSheetProps): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();

  return (
    <Sheet
      isOpen
      onClose={onClose}
      label={title}
      title={title}
      footer={
        <>
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : null}
          <Button
            {...submitButton}
            disabledReason={offlineReason ?? submitButton.disabledReason}
          />
          {hasCancelButton && (
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onClose}
            />
          )}
        </>
      }
    >
      {children}
    </Sheet>
  );
}

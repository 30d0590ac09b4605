import type { ReactElement, ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { useOfflineReason } from '../hooks/useOfflineReason';

interface MutationSheetProps {
  title: string;
  submitButton: ButtonProps;
  errorMessage?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that submits an online-only request and shows its error above the button. */
export function MutationSheet({
  title,
  submitButton,
  errorMessage,
  onClose,
  children,
}: MutationSheetProps): ReactElement {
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
        </>
      }
    >
      {children}
    </Sheet>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';

import type { ButtonProps } from '../../../components/Button';
import { MutationSheet } from '../../../components/MutationSheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../hooks/useToast';
import { getErrorMessage } from '../../../services/errorMessages';

interface RequestSheetProps {
  title: string;
  message: string;
  submitButton: Omit<ButtonProps, 'onPress'>;
  successMessage: string;
  sendRequest: () => Promise<{ error?: unknown }>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a request that needs no input, and closes when it succeeds. */
export function RequestSheet({
  title,
  message,
  submitButton,
  successMessage,
  sendRequest,
  onClose,
  children,
}: RequestSheetProps): ReactElement {
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitRequest(): Promise<void> {
    setErrorMessage(undefined);
    const { error } = await sendRequest();
    if (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    showToast({ message: successMessage });
    onClose();
  }

  return (
    <MutationSheet
      title={title}
      submitButton={{ ...submitButton, onPress: submitRequest }}
      errorMessage={errorMessage}
      hasCancelButton
      onClose={onClose}
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </MutationSheet>
  );
}

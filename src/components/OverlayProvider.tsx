import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import {
  ConfirmationContext,
  type ConfirmationOptions,
} from '../hooks/useConfirmation';
import { ConfirmationSheet } from './ConfirmationSheet';
import { SheetHost } from './SheetHost';
import { ToastProvider } from './ToastProvider';

/** Hosts sheets, confirmations and toasts above `children`. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [confirmation, setConfirmation] = useState<ConfirmationOptions>();
  const resolveConfirmation = useRef<(isConfirmed: boolean) => void>(undefined);

  const requestConfirmation = useCallback((options: ConfirmationOptions) => {
    // A new request cancels an unanswered one, so that its caller does not wait forever.
    resolveConfirmation.current?.(false);
    setConfirmation(options);
    return new Promise<boolean>(resolve => {
      resolveConfirmation.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    setConfirmation(undefined);
    resolveConfirmation.current?.(isConfirmed);
  }

  return (
    <ToastProvider>
      <ConfirmationContext value={requestConfirmation}>
        <SheetHost>
          {children}
          {confirmation && (
            <ConfirmationSheet {...confirmation} onAnswer={handleAnswer} />
          )}
        </SheetHost>
      </ConfirmationContext>
    </ToastProvider>
  );
}

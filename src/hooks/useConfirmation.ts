import { createContext } from 'react';

import { useOverlayContext } from './useOverlayContext';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true if the user confirms, and to false if the user cancels or dismisses. */
export type RequestConfirmation = (
  options: ConfirmationOptions,
) => Promise<boolean>;

export const ConfirmationContext = createContext<
  RequestConfirmation | undefined
>(undefined);

export function useConfirmation(): RequestConfirmation {
  return useOverlayContext(ConfirmationContext);
}

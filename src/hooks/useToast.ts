import { createContext } from 'react';

import type { Tone } from '../theme/colors';
import { useOverlayContext } from './useOverlayContext';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: Tone;
}

export type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  return useOverlayContext(ToastContext);
}

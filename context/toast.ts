import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Confirms an action whose result is not visible on the next screen. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastHost');
}

import { createContext, use } from 'react';

export interface ToastMessage {
  message: string;
  tone?: 'done' | 'error';
  onUndo?: () => void;
}

type ShowToast = (toast: ToastMessage | null) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** A new toast replaces the one on screen, and null removes it. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast needs a Toaster above it');
  return showToast;
}

import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ShowToastContext, type ToastMessage } from '../../hooks/useShowToast';
import { Toast } from './Toast';

interface Props {
  /** Nothing may lie over a ringing alarm. */
  hushed: boolean;
  children: ReactNode;
}

export function Toaster({ hushed, children }: Props): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const dismiss = useCallback(() => setToast(null), []);
  if (hushed && toast) setToast(null);
  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismiss} />}
    </ShowToastContext>
  );
}

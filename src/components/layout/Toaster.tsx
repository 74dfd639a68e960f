import { startTransition, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ShowToastContext, type ToastMessage } from '../../hooks/useShowToast';
import { Toast } from './Toast';

interface Props {
  /** Nothing may lie over a ringing alarm. */
  hushed: boolean;
  children: ReactNode;
}

export function Toaster({ hushed, children }: Props): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  // The tap that raised a toast is painted first.
  const show = useCallback(
    (next: ToastMessage | null) => startTransition(() => setToast(next)),
    [],
  );
  // The next toast may be on its way already, and must stay.
  const dismiss = useCallback(
    () => setToast((latest) => (latest === toast ? null : latest)),
    [toast],
  );
  if (hushed && toast) setToast(null);
  return (
    <ShowToastContext value={show}>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismiss} />}
    </ShowToastContext>
  );
}

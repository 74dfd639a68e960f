import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importSound, type ImportRefusal } from '../../../application/usecases/importSound';
import type { Refusal } from '../../../domain/result';
import type { Sound } from '../../../domain/sounds/types';
import { announce } from '../../../hooks/announce';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';

interface Status {
  busy: boolean;
  refusal: Refusal<ImportRefusal> | null;
}

/** An import outlives the picker, but then no longer changes the alarm's sound. */
export function useSoundImport(
  onImported: (sound: Sound) => void,
): Status & { start(): Promise<void> } {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const [status, setStatus] = useState<Status>({ busy: false, refusal: null });
  const listener = useRef<typeof onImported | null>(null);

  useEffect(() => {
    listener.current = onImported;
    return () => {
      listener.current = null;
    };
  }, [onImported]);

  async function start(): Promise<void> {
    if (status.busy) return;
    setStatus({ busy: true, refusal: null });
    const result = await importSound(runtime);
    setStatus({ busy: false, refusal: result.ok ? null : result.error });
    if (!result.ok || !result.value) return;
    // In the picker, a toast would lie over the new row.
    if (listener.current) announce(t('sounds.added'));
    else showToast({ message: t('sounds.added') });
    listener.current?.(result.value);
  }

  return { ...status, start };
}

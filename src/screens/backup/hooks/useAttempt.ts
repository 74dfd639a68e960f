import { useState } from 'react';
import type { Result } from '../../../domain/result';

type Work<Code extends string> = () => Promise<Result<unknown, Code>>;

interface Attempt<Code extends string> {
  busy: boolean;
  refusal: Code | null;
  /** Closes the sheet and resolves to true if the work succeeds. */
  make(work: Work<Code>): Promise<boolean>;
  close(): void;
}

/** The work behind a confirmation sheet, which stays open to show why it was refused. */
export function useAttempt<Code extends string>(onClose: () => void): Attempt<Code> {
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Code | null>(null);

  function close(): void {
    setRefusal(null);
    onClose();
  }

  async function make(work: Work<Code>): Promise<boolean> {
    setBusy(true);
    setRefusal(null);
    const result = await work().finally(() => setBusy(false));
    if (result.ok) close();
    else setRefusal(result.error.code);
    return result.ok;
  }

  return { busy, refusal, make, close };
}

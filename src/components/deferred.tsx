import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

interface Deferred<Props> {
  (props: Props): ReactElement | null;
  /** Never rejects. A load that failed is tried again when the component is drawn. */
  preload(): Promise<void>;
}

/**
 * A component whose code loads on demand. Unlike `lazy` it never suspends: React holds a suspended
 * tree back for 300 ms, which is longer than any of these loads.
 */
export function deferred<Props extends object = object>(
  load: () => Promise<ComponentType<Props>>,
): Deferred<Props> {
  let loaded: { Component: ComponentType<Props> } | undefined;
  const fetchOnce = async (): Promise<typeof loaded> => (loaded ??= { Component: await load() });

  function OnDemand(props: Props): ReactElement | null {
    const [ready, setReady] = useState(loaded);

    useEffect(() => {
      if (ready) return;
      // Thrown from an update, the error reaches the nearest boundary.
      fetchOnce().then(setReady, (error: unknown) =>
        setReady(() => {
          throw error;
        }),
      );
    }, [ready]);

    return ready ? <ready.Component {...props} /> : null;
  }

  return Object.assign(OnDemand, {
    preload: async (): Promise<void> => void (await fetchOnce().catch(() => undefined)),
  });
}

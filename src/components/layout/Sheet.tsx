import { useEffect, type ReactElement } from 'react';
import { useShowToast } from '../../hooks/useShowToast';
import { deferred } from '../deferred';
import { BackListener } from './BackListener';
import { Layer } from './Layers';
import { Scrim } from './Scrim';
import type { SheetProps } from './SheetSurface';
import { usePresence } from './usePresence';

const SheetSurface = deferred(async () => (await import('./SheetSurface')).SheetSurface);

export const preloadSheets = SheetSurface.preload;

/** A bottom sheet over its whole screen, wherever in that screen it is rendered. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { open, onClose } = props;
  const { shown, arrival } = usePresence(props);
  const showToast = useShowToast();

  // An earlier toast would lie over the sheet's buttons.
  useEffect(() => {
    if (open) showToast(null);
  }, [open, showToast]);

  return (
    shown && (
      <Layer open={open}>
        <BackListener onBack={onClose} />
        <Scrim style={{ opacity: arrival }} />
        <SheetSurface {...shown} open={open} />
      </Layer>
    )
  );
}

import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { Coverable } from './Coverable';

interface LayerProps {
  /** False while it slides out, when what is beneath can be used again. */
  open: boolean;
  children: ReactNode;
}

type PlaceLayer = (id: string, layer: LayerProps | null) => void;

const PlaceLayerContext = createContext<PlaceLayer | null>(null);

/** Draws its descendants' layers over itself, the latest on top. Only the top one can be used. */
export function LayerHost({ children }: Pick<LayerProps, 'children'>): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, LayerProps>>(new Map());

  const place = useCallback<PlaceLayer>((id, layer) => {
    setLayers((before) => {
      const after = new Map(before);
      if (layer) after.set(id, layer);
      else after.delete(id);
      return after;
    });
  }, []);

  const topId = [...layers].filter(([, layer]) => layer.open).at(-1)?.[0];
  return (
    <PlaceLayerContext value={place}>
      <Coverable covered={topId !== undefined}>{children}</Coverable>
      {[...layers].map(([id, layer]) => (
        <Coverable key={id} covered={id !== topId}>
          {layer.children}
        </Coverable>
      ))}
    </PlaceLayerContext>
  );
}

/**
 * Hands its children to the nearest host. React Native's own Modal would do the same, but it would
 * also cover a ringing alarm.
 */
export function Layer({ open, children }: LayerProps): null {
  const place = use(PlaceLayerContext);
  if (!place) throw new Error('A sheet or panel needs a LayerHost above it');
  const id = useId();
  const theme = useTheme();

  useLayoutEffect(() => {
    place(id, { open, children: <ThemeProvider theme={theme}>{children}</ThemeProvider> });
  }, [place, id, open, theme, children]);
  useLayoutEffect(() => () => place(id, null), [place, id]);

  return null;
}

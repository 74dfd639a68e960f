import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { BackListener } from './BackListener';
import { Layer } from './Layers';
import { Scrim } from './Scrim';
import { usePresence } from './usePresence';

interface Props {
  open: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Slides over its whole screen from the right. */
export function SidePanel(props: Props): ReactElement | null {
  const { open, onClose } = props;
  const { shown, arrival } = usePresence(props);
  const { width } = useWindowDimensions();
  const translateX = useMemo(
    () => arrival.interpolate({ inputRange: [0, 1], outputRange: [width, 0] }),
    [arrival, width],
  );

  return (
    shown && (
      <Layer open={open}>
        <BackListener onBack={onClose} />
        <Scrim style={{ opacity: arrival }} />
        <Panel onAccessibilityEscape={onClose} style={{ transform: [{ translateX }] }}>
          {shown.children}
        </Panel>
      </Layer>
    )
  );
}

const Panel = styled(Animated.View)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

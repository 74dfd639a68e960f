import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { styled } from 'styled-components/native';
import { useGlide } from '../../hooks/useGlide';

interface Props {
  on: boolean;
}

const TRAVEL = 20;

/** The drawing of a switch. The control around it takes the press. */
export function SwitchFace({ on }: Props): ReactElement {
  const translateX = useGlide(on ? TRAVEL : 0);
  const scale = translateX.interpolate({ inputRange: [0, TRAVEL], outputRange: [0.75, 1] });
  return (
    <Track $on={on}>
      <Knob $on={on} style={{ transform: [{ translateX }, { scale }] }} />
    </Track>
  );
}

const Track = styled.View<{ $on: boolean }>`
  width: ${32 + TRAVEL}px;
  padding: 2px;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  border-color: ${({ theme, $on }) => ($on ? theme.colors.control : theme.colors.outline)};
  background-color: ${({ theme, $on }) => ($on ? theme.colors.control : theme.colors.well)};
`;

const Knob = styled(Animated.View)<{ $on: boolean }>`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme, $on }) => ($on ? theme.colors.onControl : theme.colors.outline)};
`;

import { Animated } from 'react-native';
import { styled } from 'styled-components/native';

export const Scrim = styled(Animated.View)`
  position: absolute;
  width: 100%;
  height: 100%;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

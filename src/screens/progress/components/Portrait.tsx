import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { ELEMENT_COLORS } from '../../../art/elements';
import type { Element } from '../../../domain/creatures/types';

interface Props {
  element: Element;
  children: ReactNode;
}

/** A creature in front of a disc of its element's color. */
export function Portrait({ element, children }: Props): ReactElement {
  return (
    <View>
      <Disc style={{ backgroundColor: ELEMENT_COLORS[element].soft }} />
      <View>{children}</View>
    </View>
  );
}

const Disc = styled.View`
  position: absolute;
  top: 5%;
  left: 2%;
  width: 96%;
  height: 96%;
  border-radius: ${({ theme }) => theme.radius.round}px;
`;

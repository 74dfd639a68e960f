import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { ELEMENT_COLORS } from '../../../art/elements';
import type { Element } from '../../../domain/creatures/types';

interface Props {
  element: Element;
  children: ReactNode;
}

// A phone would take a width in percent from the room around the portrait, not from the portrait.
const SETTLED = [{ translateY: '3%' }, { scale: 0.96 }] as const;

/** A creature in front of a disc of its element's color. */
export function Portrait({ element, children }: Props): ReactElement {
  return (
    <View>
      <Disc style={{ backgroundColor: ELEMENT_COLORS[element].soft, transform: SETTLED }} />
      <View>{children}</View>
    </View>
  );
}

const Disc = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border-radius: ${({ theme }) => theme.radius.round}px;
`;

import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CANVAS } from './pen/paths';
import type { Drawing } from './pen/strokes';

interface Props {
  drawing: Drawing;
  size: number;
}

const UNSQUEEZED = { flexShrink: 0 };

/** Pictures are decoration: the text beside one says what it shows. */
export function Picture({ drawing, size }: Props): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      style={UNSQUEEZED}
      viewBox={`0 0 ${CANVAS} ${CANVAS}`}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {drawing.map((layer, index) => (
        <Path key={index} {...layer} />
      ))}
    </Svg>
  );
}

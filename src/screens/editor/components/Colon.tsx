import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Text } from '../../../components/common/Text';

export function Colon(): ReactElement {
  return (
    <Dots aria-hidden variant="clock" maxFontSizeMultiplier={1.1}>
      :
    </Dots>
  );
}

/** Raised from the baseline to the middle of the digits beside it. */
const Dots = styled(Text)`
  padding-bottom: 7px;
`;

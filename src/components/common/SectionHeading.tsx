import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing, style }: Props): ReactElement {
  return (
    <Line style={style}>
      <Text role="heading" aria-level={2} variant="overline" tone="quiet">
        {title}
      </Text>
      {trailing}
    </Line>
  );
}

const Line = styled.View`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;

import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Text } from '../../../components/common/Text';

interface Props {
  heading: string;
  aside?: string;
  children: ReactNode;
}

export function Section({ heading, aside, children }: Props): ReactElement {
  return (
    <Stack>
      <SectionHeading
        title={heading}
        trailing={
          aside ? (
            <Text variant="caption" tone="quiet" tabular>
              {aside}
            </Text>
          ) : null
        }
      />
      {children}
    </Stack>
  );
}

const Stack = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
  margin-top: ${({ theme }) => theme.space.sm}px;
`;

import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { Card } from './Card';
import { ErrorNote } from './ErrorNote';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

interface Props extends ViewProps {
  heading: string;
  aside?: string;
  error?: string | null;
}

/** One question of a form. */
export function FormCard({ heading, aside, error, children, ...viewProps }: Props): ReactElement {
  return (
    <Body {...viewProps}>
      <SectionHeading
        title={heading}
        trailing={
          aside ? (
            <Text variant="caption" tone="accent">
              {aside}
            </Text>
          ) : null
        }
      />
      {children}
      {error ? <ErrorNote message={error} /> : null}
    </Body>
  );
}

const Body = styled(Card)`
  gap: ${({ theme }) => theme.space.md}px;
`;

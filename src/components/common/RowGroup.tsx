import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { css, styled } from 'styled-components/native';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

interface Props extends ViewProps {
  heading?: string;
  footnote?: string;
}

export function RowGroup({ heading, footnote, children, ...viewProps }: Props): ReactElement {
  return (
    <Group {...viewProps} $headed={Boolean(heading)}>
      {heading ? <SectionHeading title={heading} /> : null}
      <Rows>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Rows>
      {footnote ? (
        <Text variant="caption" weight="regular" tone="quiet">
          {footnote}
        </Text>
      ) : null}
    </Group>
  );
}

const cell = css`
  min-height: 56px;
  padding: 6px ${({ theme }) => theme.space.md}px;
`;

/** The layout of a row of a group, for rows that are drawn elsewhere. */
export const groupRowLayout = css`
  ${cell}
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding-top: 12px;
  padding-bottom: 12px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

/** Holds any control as a row of a group. */
export const GroupCell = styled.View`
  ${cell}
  justify-content: center;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Group = styled.View<{ $headed: boolean }>`
  gap: ${({ theme }) => theme.space.sm}px;
  margin-top: ${({ theme, $headed }) => ($headed ? theme.space.sm : 0)}px;
`;

const Rows = styled(Card)`
  padding: 0;
`;

const Divider = styled.View`
  height: 1px;
  margin: 0 ${({ theme }) => theme.space.md}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

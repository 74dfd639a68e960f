import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { ColorToken } from '../../theme/theme';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  tone?: ColorToken;
}

/** A row's label over its quieter detail. It takes the room that the row's other parts leave. */
export function RowText({ label, detail, tone }: Props): ReactElement {
  return (
    <Lines>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" weight="regular" tone="quiet">
          {detail}
        </Text>
      ) : null}
    </Lines>
  );
}

const Lines = styled.View`
  flex: 1;
  gap: 2px;
`;

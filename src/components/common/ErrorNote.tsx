import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useSpokenAlert } from '../../hooks/useSpokenAlert';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
}

/** What is wrong with an input, shown beside it and spoken when it appears. */
export function ErrorNote({ message }: Props): ReactElement {
  useSpokenAlert(message);

  return (
    <Line>
      <Icon name="alert-circle" size={17} tone="error" />
      <Message role="alert" variant="caption" tone="error">
        {message}
      </Message>
    </Line>
  );
}

const Line = styled.View`
  flex-direction: row;
  gap: 6px;
`;

const Message = styled(Text)`
  flex: 1;
`;

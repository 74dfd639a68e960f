import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { announce } from '../../hooks/announce';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
}

/** What is wrong with an input, shown beside it and spoken when it appears. */
export function ErrorNote({ message }: Props): ReactElement {
  useEffect(() => {
    // A browser speaks an alert by itself.
    if (Platform.OS !== 'web') announce(message);
  }, [message]);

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

import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  art?: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function BlankState({ art, title, message, action, style }: Props): ReactElement {
  return (
    <Middle style={style}>
      {art}
      <Words>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="quiet" align="center">
            {message}
          </Text>
        ) : null}
      </Words>
      {action && <Action {...action} />}
    </Middle>
  );
}

const Middle = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.md}px;
  padding: ${({ theme }) => theme.space.sm}px 0;
`;

const Words = styled.View`
  width: 100%;
  max-width: 340px;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Action = styled(Button)`
  min-width: 180px;
  margin-top: ${({ theme }) => theme.space.xs}px;
`;

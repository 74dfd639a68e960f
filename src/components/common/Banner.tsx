import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { css, styled } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSpokenAlert } from '../../hooks/useSpokenAlert';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  tone?: 'advice' | 'danger';
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Makes the whole banner a button, in place of `action`. */
  onPress?: () => void;
}

export function Banner({
  tone = 'advice',
  icon,
  title,
  message,
  action,
  onPress,
  ...viewProps
}: Props): ReactElement {
  const { largeText } = useLayoutSize();
  const isDanger = tone === 'danger';
  const ink = isDanger ? 'onDanger' : 'text';
  const iconTone = isDanger ? 'onDanger' : 'accent';
  useSpokenAlert(isDanger && !onPress ? (title ?? message) : null);
  const content = (
    <>
      <Line $centered={!title}>
        {!largeText && (
          <Icon
            name={icon ?? (isDanger ? 'warning' : 'information-circle-outline')}
            tone={iconTone}
          />
        )}
        <Words>
          {title ? (
            <Text variant="label" tone={ink}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" tone={ink}>
            {message}
          </Text>
        </Words>
        {onPress && <Icon name="chevron-forward" size={18} tone={iconTone} />}
      </Line>
      {action && <Button size="small" variant={isDanger ? 'onDanger' : 'outline'} {...action} />}
    </>
  );
  return onPress ? (
    <TappableBox $danger={isDanger} onPress={onPress} {...viewProps}>
      {content}
    </TappableBox>
  ) : (
    <Box $danger={isDanger} role={isDanger ? 'alert' : undefined} {...viewProps}>
      {content}
    </Box>
  );
}

const box = css<{ $danger: boolean }>`
  gap: 12px;
  padding: ${({ theme, $danger }) => `${$danger ? theme.space.md : 12}px ${theme.space.md}px`};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $danger }) => ($danger ? theme.colors.danger : theme.colors.well)};
`;

const Box = styled.View<{ $danger: boolean }>`
  ${box}
`;

const TappableBox = styled(Tappable)<{ $danger: boolean }>`
  ${box}
`;

const Line = styled.View<{ $centered: boolean }>`
  flex-direction: row;
  align-items: ${({ $centered }) => ($centered ? 'center' : 'flex-start')};
  gap: 12px;
`;

const Words = styled.View`
  flex: 1;
  gap: 2px;
`;

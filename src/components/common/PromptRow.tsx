import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Card, TappableCard } from './Card';
import type { Emphasis } from './emphasis';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { RowText } from './RowText';

interface Props extends Pick<ViewProps, 'style' | 'testID' | 'children'> {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Emphasis;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function PromptRow({
  icon,
  title,
  detail,
  tone,
  onPress,
  trailing,
  children,
  ...viewProps
}: Props): ReactElement {
  const { largeText } = useLayoutSize();
  const content = (
    <>
      {largeText && tone === 'danger' && <IconDisc icon={icon} tone={tone} />}
      <Line>
        {!largeText && <IconDisc icon={icon} tone={tone} />}
        <RowText label={title} detail={detail} />
        {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="quiet" />)}
      </Line>
      {children ? <Below>{children}</Below> : null}
    </>
  );
  return onPress ? (
    <TappableCard onPress={onPress} {...viewProps}>
      {content}
    </TappableCard>
  ) : (
    <Card {...viewProps}>{content}</Card>
  );
}

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Below = styled.View`
  margin-top: 12px;
  gap: ${({ theme }) => theme.space.sm}px;
`;

import { memo, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import type { ColorToken } from '../../theme/theme';
import { EMPHASES, type Emphasis } from './emphasis';
import { Icon, type IconName } from './Icon';

interface Props extends Pick<ViewProps, 'style'> {
  icon: IconName;
  size?: number;
  tone?: Emphasis;
}

export const IconDisc = memo(function IconDisc({
  icon,
  size = 36,
  tone = 'plain',
  style,
}: Props): ReactElement {
  const { fill, ink } = EMPHASES[tone];
  return (
    <Disc $size={size} $fill={fill} style={style}>
      <Icon name={icon} size={Math.round(size * 0.53)} tone={ink} />
    </Disc>
  );
});

const Disc = styled.View<{ $size: number; $fill: ColorToken }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

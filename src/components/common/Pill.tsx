import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import type { ColorToken } from '../../theme/theme';
import { EMPHASES, type Emphasis } from './emphasis';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  label: string;
  icon?: IconName;
  tone?: Emphasis;
}

export function Pill({ label, icon, tone = 'plain', style }: Props): ReactElement {
  const { fill, ink } = EMPHASES[tone];
  return (
    <Body $fill={fill} style={style}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Label variant="caption" tone={ink}>
        {label}
      </Label>
    </Body>
  );
}

const Body = styled.View<{ $fill: ColorToken }>`
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: ${({ theme }) => theme.space.xs}px 10px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Look {
  ink: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
}

const LOOKS = {
  primary: { ink: 'onControl', fill: 'control' },
  secondary: { ink: 'text', fill: 'card', border: 'cardBorder' },
  outline: { ink: 'accent', border: 'accent' },
  ghost: { ink: 'accent' },
  danger: { ink: 'onDanger', fill: 'danger' },
  dangerOutline: { ink: 'error', border: 'error' },
  onDanger: { ink: 'danger', fill: 'onDanger' },
} as const satisfies Record<string, Look>;

const HEIGHTS = { small: 44, regular: 52, large: 64 } as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled,
  ...tappableProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const look = LOOKS[variant];
  const isLarge = size === 'large';
  return (
    <Body
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...tappableProps}
      $look={look}
      $height={HEIGHTS[size]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[look.ink]} />}
      {icon && !busy && <Icon name={icon} size={isLarge ? 22 : 18} tone={look.ink} />}
      <Label variant={isLarge ? 'headline' : 'label'} tone={look.ink} align="center">
        {label}
      </Label>
    </Body>
  );
}

const Body = styled(Tappable)<{ $look: Look; $height: number }>`
  min-height: ${({ $height }) => $height}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px`};
  border-radius: ${({ theme, $height }) => ($height === HEIGHTS.large ? theme.radius.card : theme.radius.control)}px;
  border-width: ${({ $look }) => ($look.border ? 1 : 0)}px;
  border-color: ${({ theme, $look }) => theme.colors[$look.border ?? $look.ink]};
  background-color: ${({ theme, $look }) => ($look.fill ? theme.colors[$look.fill] : 'transparent')};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;

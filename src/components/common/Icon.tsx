import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorToken;
  /** For a color that is not the theme's, such as an element's. */
  color?: string;
  style?: ComponentProps<typeof Ionicons>['style'];
}

/** Decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'accent',
  color,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
  );
});

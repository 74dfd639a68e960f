import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { styleOncePer } from '../../theme/styleOncePer';
import type { ColorToken } from '../../theme/theme';
import { IconsLoadedContext } from '../../theme/typography';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorToken;
  /** For a color that is not the theme's, such as an element's. */
  color?: string;
  style?: TextProps['style'];
}

const glyphStyleOf = styleOncePer((fontSize: number, color: string, hasFont: boolean) => ({
  ...(hasFont && { fontFamily: Ionicons.getFontFamily() }),
  fontWeight: 'normal',
  fontSize,
  color,
  minWidth: fontSize,
}));

/**
 * Decorative: the control or text beside it carries the name. It is one text, where the library's
 * own component is three, and asks the system about its font each time that it appears.
 */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'accent',
  color,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const hasFont = use(IconsLoadedContext);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[glyphStyleOf(size, color ?? colors[tone], hasFont), style]}
    >
      {hasFont ? String.fromCodePoint(Number(Ionicons.glyphMap[name])) : ''}
    </Text>
  );
});

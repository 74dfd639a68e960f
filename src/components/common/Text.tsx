import { memo, type ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { styleOncePer } from '../../theme/styleOncePer';
import type { ColorToken } from '../../theme/theme';
import { useTypeStyle, type FontWeight, type TextVariant } from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  tabular?: boolean;
}

/** Type that is large already grows less, so that a time of day still fits on one line. */
const GROWTH_LIMITS: Partial<Record<TextVariant, number>> = {
  giant: 1.1,
  clock: 1.3,
  display: 1.4,
  title: 1.7,
};

const inkOf = styleOncePer((color: string, textAlign: Props['align'], tabular: boolean) => ({
  color,
  ...(textAlign && { textAlign }),
  ...(tabular && { fontVariant: ['tabular-nums'] }),
}));

/** A phone shrinks type but not its line, so a line that rounding has made too tall ends at 4 pt. */
const SHRINKABLE: TextStyle | null = Platform.OS === 'web' ? null : { lineHeight: undefined };

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  tabular = variant === 'giant' || variant === 'clock',
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const typeStyle = useTypeStyle(variant, weight);
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH_LIMITS[variant]}
      {...textProps}
      style={[
        typeStyle,
        inkOf(colors[tone], align, tabular),
        textProps.adjustsFontSizeToFit && SHRINKABLE,
        style,
      ]}
    />
  );
});

const INK = '#1E130E';
const BARK = '#432617';
const CHOCOLATE = '#6B3F22';
const CARAMEL = '#D9A273';
const TAUPE = '#BAAB9C';
const CREAM = '#F4ECE3';

/** A `#RRGGBB` color at an opacity from 0 to 1. */
export const faded = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const dayColors = {
  page: TAUPE,
  pageEdge: '#A99A8A',
  card: faded(CREAM, 0.5),
  cardBorder: faded(CREAM, 0.55),
  raised: '#D7CCC0',
  well: faded(CHOCOLATE, 0.12),
  field: faded(CREAM, 0.6),
  outline: '#735C49',
  divider: faded(BARK, 0.14),
  text: INK,
  quiet: '#4A382C',
  accent: '#5A3119',
  control: CHOCOLATE,
  onControl: CREAM,
  danger: '#A8231A',
  onDanger: CREAM,
  error: '#7A1710',
  success: '#21451F',
  heroFrom: CHOCOLATE,
  heroTo: BARK,
  plusFrom: CHOCOLATE,
  plusTo: BARK,
  frost: faded('#C9B9A8', 0.82),
  scrim: faded(INK, 0.5),
};

export type ColorToken = keyof typeof dayColors;

const nightColors: Record<ColorToken, string> = {
  ...dayColors,
  page: INK,
  pageEdge: BARK,
  card: faded(CREAM, 0.08),
  cardBorder: faded(CREAM, 0.11),
  raised: '#2C1B12',
  well: faded(CREAM, 0.09),
  field: faded(INK, 0.45),
  outline: '#917C6A',
  divider: faded(CREAM, 0.1),
  text: CREAM,
  quiet: TAUPE,
  accent: CARAMEL,
  control: CARAMEL,
  onControl: INK,
  error: '#FF9C8F',
  success: '#A9D49A',
  plusFrom: CARAMEL,
  plusTo: '#BC8252',
  frost: faded('#27180F', 0.8),
  scrim: faded('#0B0604', 0.66),
};

const measures = {
  space: { xs: 4, sm: 8, md: 16, lg: 24, xl: 40, xxl: 64 },
  radius: { control: 12, card: 16, hero: 22, sheet: 24, bar: 28, round: 999 },
  size: { target: 44, header: 64, tabBar: 68, column: 600, wideColumn: 1040 },
  fonts: {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semiBold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
  },
  shadow: { raised: `0px 6px 18px ${faded(INK, 0.22)}` },
} as const;

export type Theme = typeof measures & {
  mode: 'day' | 'night';
  colors: Record<ColorToken, string>;
  /** The gradients that lie over the page color. */
  glow: string;
};

export const dayTheme: Theme = {
  ...measures,
  mode: 'day',
  colors: dayColors,
  glow: `radial-gradient(ellipse at 50% 40%, ${TAUPE} 55%, ${dayColors.pageEdge} 100%)`,
};

export const nightTheme: Theme = {
  ...measures,
  mode: 'night',
  colors: nightColors,
  glow: [
    `radial-gradient(circle at 12% 6%, ${BARK} 0%, ${faded(BARK, 0)} 48%)`,
    `radial-gradient(circle at 65% 92%, ${faded(BARK, 0.7)} 0%, ${faded(BARK, 0)} 42%)`,
  ].join(', '),
};

/** For what stands on the hero card, whose chocolate is lighter than the night page. */
export const heroTheme: Theme = {
  ...nightTheme,
  colors: {
    ...nightColors,
    quiet: '#E3D5C6',
    accent: '#F3CDA9',
    error: '#FFC4BB',
    success: '#C2E4B6',
  },
};

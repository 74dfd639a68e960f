/** A CIELAB color in polar form, under D65. The hue is in degrees. */
export interface Lch {
  lightness: number;
  chroma: number;
  hue: number;
}

const expand = (value: number): number =>
  value > 6 / 29 ? value ** 3 : (108 / 841) * (value - 4 / 29);

function linearRgb({ lightness, chroma, hue }: Lch): number[] {
  const angle = (hue * Math.PI) / 180;
  const middle = (lightness + 16) / 116;
  const x = 0.95047 * expand(middle + (chroma * Math.cos(angle)) / 500);
  const y = expand(middle);
  const z = 1.08883 * expand(middle - (chroma * Math.sin(angle)) / 200);
  return [
    3.2404542 * x - 1.5371385 * y - 0.4985314 * z,
    -0.969266 * x + 1.8760108 * y + 0.041556 * z,
    0.0556434 * x - 0.2040259 * y + 1.0572252 * z,
  ];
}

export const fitsSrgb = (color: Lch): boolean =>
  linearRgb(color).every((channel) => channel >= 0 && channel <= 1);

function hexChannel(linear: number): string {
  const encoded = linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
  return Math.round(255 * encoded)
    .toString(16)
    .padStart(2, '0');
}

/** For a color that fits sRGB. */
export const hexOf = (color: Lch): string => `#${linearRgb(color).map(hexChannel).join('')}`;

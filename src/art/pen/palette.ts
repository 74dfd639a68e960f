/** A color in the light, and the same color in shadow. */
export interface Tone {
  lit: string;
  shade: string;
}

export const INK = '#38200F';
export const WHITE = '#FFFDF7';
export const BLUSH = '#FF9C92';
/** Between the day and night cards, so that it shows on both. */
export const SILHOUETTE = '#7D6555';

export const CREAM: Tone = { lit: '#FFF5E2', shade: '#EDD3AE' };
export const BUTTER: Tone = { lit: '#FFE08A', shade: '#F5BC55' };
export const GOLD: Tone = { lit: '#FFC247', shade: '#EB9A2C' };
export const ORANGE: Tone = { lit: '#FF8F3D', shade: '#E56A28' };
export const RED: Tone = { lit: '#EB5A3C', shade: '#C23E2C' };
export const ROSE: Tone = { lit: '#F2668A', shade: '#D04670' };
export const PEACH: Tone = { lit: '#FFC2A8', shade: '#F2A088' };
export const PLUM: Tone = { lit: '#A27BD1', shade: '#7E5AB0' };
export const BLUE: Tone = { lit: '#4F9BE0', shade: '#3877BF' };
export const NAVY: Tone = { lit: '#6C86C9', shade: '#5068A8' };
export const SKY: Tone = { lit: '#9BD6F5', shade: '#6DB4E3' };
export const FOAM: Tone = { lit: '#F2FAFF', shade: '#C2DFF2' };
export const TEAL: Tone = { lit: '#4CC7C4', shade: '#2E9FA8' };
export const LIME: Tone = { lit: '#C4E27A', shade: '#9CC658' };
export const GREEN: Tone = { lit: '#7DBF55', shade: '#579C42' };
export const PINE: Tone = { lit: '#449A68', shade: '#2E7852' };
export const CARAMEL: Tone = { lit: '#E0A872', shade: '#C2854F' };
export const BARK: Tone = { lit: '#A86B3D', shade: '#834E2A' };
export const IRON: Tone = { lit: '#8C7F7D', shade: '#6A5D5E' };

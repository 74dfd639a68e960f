import type { Element } from '../domain/creatures/types';

interface ElementColors {
  /** Fills and icons. Also readable as text on the night page. */
  main: string;
  /** Text and icons on `main` or `soft`. */
  deep: string;
  soft: string;
}

export const ELEMENT_COLORS: Record<Element, ElementColors> = {
  fire: { main: '#FF9A52', deep: '#5A1A06', soft: '#FFDDBD' },
  water: { main: '#72C2EE', deep: '#0B3350', soft: '#CFE9F7' },
  leaf: { main: '#9BCF68', deep: '#1C3A10', soft: '#DDEEC2' },
};

/** Ionicons names. */
export const ELEMENT_ICONS = {
  fire: 'flame',
  water: 'water',
  leaf: 'leaf',
} as const satisfies Record<Element, string>;

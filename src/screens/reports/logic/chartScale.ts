/** The top of a chart's axis: a round number of units whose half is a whole number too. */
export function axisTop(largest: number, unit: number): number {
  const half = Math.max(1, largest / unit / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = Math.max(1, magnitude / 2);
  return Math.ceil(half / step) * step * 2 * unit;
}

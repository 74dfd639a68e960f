import type { Drawing } from './pen/strokes';

/** Remembers each drawing by its arguments. They are few, so nothing needs to be forgotten. */
export function drawnOnce<Arguments extends (string | number | boolean | null)[]>(
  draw: (...args: Arguments) => Drawing,
): (...args: Arguments) => Drawing {
  const drawings = new Map<string, Drawing>();
  return (...args) => {
    const key = args.join();
    const drawing = drawings.get(key) ?? draw(...args);
    drawings.set(key, drawing);
    return drawing;
  };
}

import { StyleSheet, type TextStyle } from 'react-native';

/** Makes each style once. Renderers skip a style that they know, and compile a new one afresh. */
export function styleOncePer<Choices extends (string | number | boolean | undefined)[]>(
  make: (...choices: Choices) => TextStyle,
): (...choices: Choices) => TextStyle {
  const made: Record<string, TextStyle> = {};
  return (...choices) =>
    (made[choices.join()] ??= StyleSheet.create({ style: make(...choices) }).style);
}

import { useCallback, type ReactNode, type Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** How react-native-web builds both of its text components. */
interface Forwarding {
  render(props: TextProps, ref: Ref<HTMLElement>): ReactNode;
}

function enlarged(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || !fontSize) return props;
  const factor = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const metrics = { fontSize: fontSize * factor, lineHeight: lineHeight && lineHeight * factor };
  return { ...props, style: [style, metrics] };
}

function shrinkToFit(element: HTMLElement, fullSize: number) {
  const text = new Range();
  text.selectNodeContents(element);
  for (let size = fullSize; size > 4; size -= 0.5) {
    element.style.fontSize = `${size}px`;
    if (text.getBoundingClientRect().width <= element.getBoundingClientRect().width + 0.01) return;
  }
}

/**
 * Gives react-native-web a phone's text size setting, which it lacks: `fontScale`, and the props
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function scaleText(fontScale: number) {
  const measure = Dimensions.get;
  Dimensions.get = (name) => Object.assign(measure(name), { fontScale });
  // Listeners share one new measurement, and this one comes before the app's.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));

  for (const component of [Text, TextInput] as unknown as Forwarding[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const scaled = enlarged(props, fontScale);
      const { fontSize = 14, fontFamily } = StyleSheet.flatten(scaled.style) ?? {};
      const keepFitting = useCallback(
        (element: HTMLElement | null) => {
          if (!element) return;
          const fit = () => shrinkToFit(element, fontSize);
          new ResizeObserver(fit).observe(element);
          new MutationObserver(fit).observe(element, { characterData: true, subtree: true });
        },
        // eslint-disable-next-line react-hooks/exhaustive-deps -- another weight needs another fit
        [fontSize, fontFamily],
      );
      return render(scaled, props.adjustsFontSizeToFit ? keepFitting : ref);
    };
  }
}

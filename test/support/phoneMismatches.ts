import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

type Host = typeof screen.container;

/** Only these turn `aria-*` into what a phone reads. */
const ARIA_READERS = ['View', 'Text', 'TextInput'];
const STYLES_IN_CSS = ['backgroundImage', 'boxShadow'];

const styleOf = ({ props }: Host) => StyleSheet.flatten(props.style) ?? {};
const isControl = ({ type, props }: Host) =>
  type === 'TextInput' || (props.accessible && props.onClick);
const holds = (host: Host, test: (inner: Host) => boolean) =>
  host.queryAll((inner) => inner !== host && test(inner)).length > 0;

const MISMATCHES: Record<string, (host: Host) => boolean> = {
  'has a style with a unit, or one that is not a number': (host) =>
    Object.entries(styleOf(host)).some(
      ([name, value]) =>
        !STYLES_IN_CSS.includes(name) && /\d(px|r?em|vh|vw)\b|^NaN$/.test(String(value)),
    ),
  'does not pass its aria-label on': ({ type, props }) =>
    props['aria-label'] && !ARIA_READERS.includes(type),
  'does not pass aria-hidden on to its text': (host) =>
    host.type === 'RCTScrollView' &&
    host.props['aria-hidden'] &&
    host.props.importantForAccessibility !== 'no-hide-descendants',
  'hides the controls inside it from VoiceOver': (host) =>
    host.props.accessible && holds(host, isControl),
  'has a range that is not in whole numbers': ({ props }) =>
    ['min', 'max', 'now'].some((end) => !Number.isInteger(props[`aria-value${end}`] ?? 0)),
  'can shrink to 4 pt, since its line cannot shrink': (host) =>
    host.props.adjustsFontSizeToFit && styleOf(host).lineHeight !== undefined,
};

/** What is on screen and works in Jest and in a browser, but would not on a phone. */
export const phoneMismatches = () =>
  Object.entries(MISMATCHES).flatMap(([mismatch, shows]) =>
    screen.container
      .queryAll(shows)
      .map(({ type, props }) => `${props.testID ?? props['aria-label'] ?? type} ${mismatch}`),
  );

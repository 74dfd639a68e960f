import type { TFunction } from 'i18next';
import type { AccessibilityActionInfo } from 'react-native';

/** VoiceOver lists an action that has no label under its English name. */
export const adjustActions = (label: string, t: TFunction): AccessibilityActionInfo[] => [
  { name: 'increment', label: t('common.increase', { label }) },
  { name: 'decrement', label: t('common.decrease', { label }) },
];

import type { TFunction } from 'i18next';
import type { RingKind } from '../domain/wake/types';

export const ringTitle = (
  { kind, settings }: { kind: RingKind; settings: { label: string } },
  t: TFunction,
): string => settings.label || t(`wake.untitled.${kind}`);

import type { TFunction } from 'i18next';
import type { ColorToken } from '../../../theme/theme';
import type { BattleScene } from './useBattle';

interface SceneWords {
  headline: string;
  detail: string;
  tone: ColorToken;
}

const EFFECT_TONES = { strong: 'success', plain: 'text', weak: 'error' } as const;

export function describeScene(
  { battle, attack, reply, winner, isRematch }: BattleScene,
  t: TFunction,
): SceneWords {
  const lead = battle.lead.species.name;
  const wild = battle.wild.species.name;
  const advice = t('battle.advice', {
    element: t(`creatures.elements.${battle.wild.species.element}`),
  });

  if (winner === 'lead')
    return { headline: t('battle.won'), detail: t('battle.wonDetail', { wild }), tone: 'success' };
  if (winner === 'wild')
    return { headline: t('battle.lost', { lead }), detail: t('battle.lostDetail'), tone: 'error' };
  if (!attack)
    return {
      headline: isRematch ? t('battle.rematch') : t('battle.opening', { wild }),
      detail: advice,
      tone: 'text',
    };
  return {
    headline: t(`battle.hit.${attack.effect}`, { damage: attack.damage }),
    detail: reply
      ? t('battle.reply', {
          wild,
          move: t(`creatures.moves.${reply.move.id}`),
          damage: reply.damage,
        })
      : '',
    tone: EFFECT_TONES[attack.effect],
  };
}

import type { TFunction } from 'i18next';
import type { Mission } from '../../domain/missions/types';

/** A mission's settings in a few words, such as "Easy · 3 questions". */
export function describeMission({ type, config }: Mission, t: TFunction): string {
  switch (type) {
    case 'arithmetic':
      return [
        t(`missions.difficulties.${config.difficulty}`),
        t('missions.amounts.questions', { count: config.questionCount }),
      ].join(' · ');
    case 'colorTile':
      return [
        t('missions.amounts.grid', { size: config.gridSize }),
        t('missions.amounts.rounds', { count: config.rounds }),
      ].join(' · ');
    case 'numberOrder':
      return t('missions.amounts.numbers', { count: config.count });
    case 'walking':
      return t('missions.amounts.steps', { count: config.steps });
    case 'shake':
      return t('missions.amounts.shakes', { count: config.shakes });
    case 'battle':
      return t(`missions.difficulties.${config.difficulty}`);
  }
}

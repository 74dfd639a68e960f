import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useMissionLayout } from '../hooks/useMissionLayout';
import { describeScene } from './describeScene';
import type { BattleScene } from './useBattle';

interface Props {
  scene: BattleScene;
}

/** Keeps the second line's height, so that the stage does not jump between blows. */
const BLANK_LINE = '\u00a0';

export function Commentary({ scene }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCompact, gap, textGrowth } = useMissionLayout();
  const { headline, detail, tone } = describeScene(scene, t);
  const standing = [scene.battle.wild, scene.battle.lead].map(({ species, hp }) =>
    t('battle.standing', { name: species.name, hp }),
  );
  useAnnouncement(headline, scene.attack);
  useAnnouncement(scene.reply && !scene.winner ? [detail, ...standing].join(' ') : detail);

  return (
    <View style={{ paddingBottom: gap }}>
      <Text
        variant={isCompact ? 'label' : 'headline'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={textGrowth}
      >
        {headline}
      </Text>
      <Text
        variant={isCompact ? 'caption' : 'label'}
        weight="medium"
        tone="quiet"
        align="center"
        maxFontSizeMultiplier={textGrowth}
      >
        {detail || BLANK_LINE}
      </Text>
    </View>
  );
}

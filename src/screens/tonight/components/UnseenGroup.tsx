import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '../../../components/common/GroupRow';
import { IconDisc } from '../../../components/common/IconDisc';
import { RowGroup } from '../../../components/common/RowGroup';
import { defaultSettings } from '../../../domain/alarms/draft';
import { defaultMission } from '../../../domain/missions/catalog';
import type { PlannedRing } from '../../../domain/wake/types';
import { useSelector } from '../../../hooks/useSelector';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { TestAlarmRow } from '../../settings/components/TestAlarmRow';
import { PHONE_KIND } from '../../settings/logic/silencers';
import { useSoundSample } from '../../sounds/hooks/useSoundSample';

interface Props {
  ring: PlannedRing | null;
}

const SOUND_TEST_SECONDS = 8;

/** What no app can read is never called fine. The sleeper gets ways to hear it instead. */
export function UnseenGroup({ ring }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const preferences = useSelector((state) => state.preferences);
  const { playingId, failedId, play, stop } = useSoundSample();
  const defaults = defaultSettings(preferences);
  const { soundId, volume } = ring?.settings ?? defaults;

  return (
    <RowGroup heading={t('tonight.unseen.heading')}>
      <GroupRow
        icon="volume-high-outline"
        label={t(playingId ? 'tonight.unseen.stop' : 'tonight.unseen.play')}
        detail={t(failedId ? 'tonight.unseen.failed' : `tonight.unseen.${PHONE_KIND}`)}
        trailing={<IconDisc icon={playingId ? 'stop' : 'play'} tone="solid" />}
        // An alarm at volume 0 would tell nothing about the phone's own volume.
        onPress={() =>
          playingId ? stop() : play(soundId, volume || defaults.volume, SOUND_TEST_SECONDS)
        }
      />
      <TestAlarmRow mission={defaultMission()} />
      <GroupRow
        icon="help-circle-outline"
        label={t('settings.silencers.link')}
        onPress={() => navigation.navigate('Silencers')}
      />
    </RowGroup>
  );
}

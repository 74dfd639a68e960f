import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { FormCard } from '../../../components/common/FormCard';
import { Slider } from '../../../components/common/Slider';
import { ToggleRow } from '../../../components/common/ToggleRow';
import { deferred } from '../../../components/deferred';
import { SidePanel } from '../../../components/layout/SidePanel';
import { ALARM_BOUNDS } from '../../../domain/alarms/limits';
import type { AlarmDraft } from '../../../domain/alarms/types';
import { useFormat } from '../../../hooks/useFormat';
import { useWarmUp } from '../../../hooks/useWarmUp';
import { useSoundName } from '../../sounds/hooks/useSoundName';
import { useSoundSample } from '../../sounds/hooks/useSoundSample';
import type { ChangeDraft } from '../hooks/useDraft';
import { ChoiceField } from './ChoiceField';

const SoundPicker = deferred(async () => (await import('../../sounds/SoundPicker')).SoundPicker);
const WARM_UPS = [SoundPicker.preload];

interface Props extends Pick<AlarmDraft, 'soundId' | 'volume' | 'vibrate'> {
  error: string | null;
  onChange: ChangeDraft;
}

export const SoundCard = memo(function SoundCard({
  soundId,
  volume,
  vibrate,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const soundName = useSoundName(soundId);
  const sample = useSoundSample();
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);
  useWarmUp(WARM_UPS);

  return (
    <FormCard heading={t('editor.sound.heading')} error={error}>
      <ChoiceField
        testID="sound-field"
        name={t('editor.sound.heading')}
        icon="musical-notes"
        value={soundName}
        onPress={() => {
          sample.stop();
          setPicking(true);
        }}
      />
      <Slider
        label={t('editor.sound.volume')}
        value={volume}
        bounds={ALARM_BOUNDS.volume}
        format={(value) => format.percent(value / ALARM_BOUNDS.volume.max)}
        onChange={(value) => {
          onChange({ volume: value });
          sample.play(soundId, value);
        }}
      />
      <ToggleRow
        label={t('editor.sound.vibrate')}
        value={vibrate}
        onChange={(value) => onChange({ vibrate: value })}
      />
      {volume === 0 && !vibrate && <Banner icon="volume-mute" message={t('editor.sound.silent')} />}
      <SidePanel open={picking} onClose={close}>
        <SoundPicker
          value={soundId}
          volume={volume}
          onChange={(picked) => onChange({ soundId: picked })}
          onClose={close}
        />
      </SidePanel>
    </FormCard>
  );
});

import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { selectImportedSounds, selectSound } from '../../application/selectors/sounds';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import type { IconName } from '../../components/common/Icon';
import { RowGroup } from '../../components/common/RowGroup';
import { Columns } from '../../components/layout/Columns';
import { Page } from '../../components/layout/Page';
import {
  BUNDLED_SOUND_IDS,
  FIRST_SOUND_ID,
  LOOP_SECONDS,
  type BundledSoundId,
} from '../../domain/sounds/bundled';
import type { Sound } from '../../domain/sounds/types';
import { useSelector } from '../../hooks/useSelector';
import { ImportCell } from './components/ImportCell';
import { SoundRow, type SoundControls } from './components/SoundRow';
import { SoundSheets } from './components/SoundSheets';
import { useSoundName } from './hooks/useSoundName';
import { useSoundSample } from './hooks/useSoundSample';

interface Props {
  value: string;
  /** The alarm's volume, at which previews play. */
  volume: number;
  onChange: (id: string) => void;
  onClose: () => void;
}

const ICONS: Record<BundledSoundId, IconName> = {
  daybreak: 'partly-sunny',
  dewdrops: 'water',
  marimba: 'musical-notes',
  belfry: 'notifications',
  bugle: 'megaphone',
  klaxon: 'flash',
};
const SILENT_ALARM_PREVIEW_VOLUME = 30;

export function SoundPicker({ value, volume, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const imported = useSelector(selectImportedSounds);
  const chosen = useSelector((state) => selectSound(state, value));
  const chosenId = typeof chosen === 'string' ? chosen : chosen.id;
  const fallback = useSoundName(FIRST_SOUND_ID);
  const sample = useSoundSample();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [editing, setEditing] = useState<{ sound: Sound; visit: number } | null>(null);

  function controlsOf(id: string): SoundControls {
    const play = (): void => sample.play(id, volume || SILENT_ALARM_PREVIEW_VOLUME, Infinity);
    const playing = id === sample.playingId;
    const selected = id === chosenId;
    return {
      selected,
      playing,
      problem: id === sample.failedId ? t('sounds.unplayable', { fallback }) : null,
      onPreview: playing ? sample.stop : play,
      onSelect() {
        onChange(id);
        if (selected && playing) sample.stop();
        else play();
      },
    };
  }

  function edit(sound: Sound): void {
    sample.stop();
    setEditing({ sound, visit: (editing?.visit ?? 0) + 1 });
  }

  function close(): void {
    sample.stop();
    onClose();
  }

  return (
    <Page
      title={t('sounds.title')}
      onBack={close}
      scrollRef={scroller}
      wide
      trailing={<Button size="small" label={t('common.done')} onPress={close} />}
    >
      {volume === 0 && <Banner icon="volume-mute" message={t('sounds.silentAlarm')} />}
      <Columns
        first={
          <RowGroup
            role="radiogroup"
            aria-label={t('sounds.bundled')}
            heading={t('sounds.bundled')}
          >
            {BUNDLED_SOUND_IDS.map((id, index) => (
              <SoundRow
                key={id}
                icon={ICONS[id]}
                name={t(`sounds.names.${id}`)}
                seconds={LOOP_SECONDS[id]}
                mood={{ label: t(`sounds.moods.${id}`), rank: index + 1 }}
                {...controlsOf(id)}
              />
            ))}
          </RowGroup>
        }
        second={
          <RowGroup heading={t('sounds.imported')} footnote={t('sounds.closedApp', { fallback })}>
            {imported.map((sound) => (
              <SoundRow
                key={sound.id}
                icon="musical-note"
                name={sound.name}
                seconds={sound.durationSec}
                onEdit={() => edit(sound)}
                {...controlsOf(sound.id)}
              />
            ))}
            <ImportCell
              onStart={sample.stop}
              onImported={({ id }) => onChange(id)}
              onRefusalShown={() => scroller.current?.scrollToEnd()}
            />
          </RowGroup>
        }
      />
      {editing && (
        <SoundSheets
          key={editing.visit}
          sound={editing.sound}
          onDeleted={() => editing.sound.id === value && onChange(FIRST_SOUND_ID)}
        />
      )}
    </Page>
  );
}

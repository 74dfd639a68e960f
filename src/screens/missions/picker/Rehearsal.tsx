import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { SceneArt } from '../../../art/SceneArt';
import { BlankState } from '../../../components/common/BlankState';
import { Button } from '../../../components/common/Button';
import { kindOf } from '../../../domain/missions/catalog';
import type { Mission } from '../../../domain/missions/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useRuntime';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MissionRunner } from '../MissionRunner';

interface Props {
  mission: Mission;
  onDone: () => void;
}

/** A mission that dispatches nothing, and the page that follows it. */
export function Rehearsal({ mission, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { gutter, isCompact } = useLayoutSize();
  const { handset } = useServices();
  const [completed, setCompleted] = useState(false);
  useAnnouncement(completed ? t('missions.preview.doneTitle') : null);
  const moving = !completed && kindOf(mission.type) === 'body';
  // Nobody touches the screen while walking or shaking.
  useEffect(() => (moving ? handset.keepAwake() : undefined), [handset, moving]);

  if (!completed)
    return <MissionRunner mission={mission} mode="preview" onComplete={() => setCompleted(true)} />;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: gutter }}>
      <Praise
        art={<SceneArt scene="sunrise" size={isCompact ? 140 : 200} />}
        title={t('missions.preview.doneTitle')}
        message={t('missions.preview.doneBody')}
        action={{ label: t('common.done'), onPress: onDone }}
      />
      <Again
        variant="ghost"
        icon="refresh"
        label={t('missions.preview.again')}
        onPress={() => setCompleted(false)}
      />
    </ScrollView>
  );
}

const Praise = styled(BlankState)`
  flex-grow: 0;
`;

const Again = styled(Button)`
  align-self: center;
`;

import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { MissionArt } from '../../../art/MissionArt';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { declaredSettings } from '../../../domain/missions/catalog';
import type { Mission } from '../../../domain/missions/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { SettingControl } from './SettingControl';

interface Props {
  mission: Mission;
  onChange: (mission: Mission) => void;
  onPreview: () => void;
  onUse: () => void;
}

function whatToExpect({ type, config }: Mission, t: TFunction): string {
  if (type === 'arithmetic') return t(`missions.expect.arithmetic.${config.difficulty}`);
  if (type === 'battle') return t(`missions.expect.battle.${config.difficulty}`);
  return t(`missions.expect.${type}`);
}

export function MissionSettings({ mission, onChange, onPreview, onUse }: Props): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useLayoutSize();
  return (
    <>
      <Intro>
        {!largeText && <MissionArt type={mission.type} size={80} />}
        <Expectation variant="label" weight="regular" tone="quiet">
          {whatToExpect(mission, t)}
        </Expectation>
      </Intro>
      <Controls>
        {declaredSettings(mission.type).map(([name, setting]) => (
          <SettingControl
            key={name}
            mission={mission}
            name={name}
            setting={setting}
            onChange={onChange}
          />
        ))}
      </Controls>
      <Actions>
        <Action
          variant="outline"
          icon="play"
          label={t('missions.preview.title')}
          onPress={onPreview}
        />
        <Action label={t('missions.picker.use')} onPress={onUse} />
      </Actions>
    </>
  );
}

const Intro = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
`;

const Expectation = styled(Text)`
  flex: 1;
`;

const Controls = styled(Card)`
  gap: 12px;
`;

const Actions = styled.View`
  flex-flow: row wrap;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Action = styled(Button)`
  flex-grow: 1;
  max-width: 100%;
`;

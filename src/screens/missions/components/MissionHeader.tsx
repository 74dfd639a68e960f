import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon } from '../../../components/common/Icon';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { clamp } from '../../../domain/bounds';
import type { Mission } from '../../../domain/missions/types';
import { describeMission } from '../describeMission';
import { useMissionLayout } from '../hooks/useMissionLayout';
import { missionIcon } from '../missionIcon';

export interface MissionProgress {
  done: number;
  total: number;
  /** How many pieces the bar is cut into. None where the mission draws its own. */
  segments: number;
}

/** Without a total, the mission's settings are shown. */
interface Props extends Partial<MissionProgress> {
  mission: Mission;
}

export const MissionHeader = memo(function MissionHeader({
  mission,
  done = 0,
  total = 0,
  segments = 0,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { textGrowth } = useMissionLayout();
  const count = t('missions.progress', { done, total });
  return (
    <View>
      <Line>
        <Icon name={missionIcon(mission.type)} size={16} />
        <Name
          role="heading"
          aria-level={1}
          variant="overline"
          tone="quiet"
          maxFontSizeMultiplier={textGrowth}
        >
          {t(`missions.names.${mission.type}`)}
        </Name>
        {total > 0 ? (
          <View
            accessible
            role="progressbar"
            aria-label={t('missions.progressLabel')}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={done}
            aria-valuetext={count}
          >
            <Text
              variant="label"
              tone="accent"
              maxFontSizeMultiplier={textGrowth}
              tabular
              testID="mission-progress"
            >
              {count}
            </Text>
          </View>
        ) : (
          <Text variant="label" tone="accent" maxFontSizeMultiplier={textGrowth}>
            {describeMission(mission, t)}
          </Text>
        )}
      </Line>
      {segments > 0 && (
        <Bar>
          {Array.from({ length: segments }, (_, index) => (
            <Segment
              key={index}
              height={6}
              value={clamp((done * segments) / total - index, { min: 0, max: 1 })}
            />
          ))}
        </Bar>
      )}
    </View>
  );
});

const Line = styled.View`
  flex-flow: row wrap;
  align-items: center;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;

const Name = styled(Text)`
  flex-grow: 1;
`;

const Bar = styled.View`
  flex-direction: row;
  gap: ${({ theme }) => theme.space.xs}px;
  margin-top: ${({ theme }) => theme.space.sm}px;
`;

const Segment = memo(styled(ProgressBar)`
  flex: 1;
`);

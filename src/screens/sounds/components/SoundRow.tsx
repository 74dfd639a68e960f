import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { ErrorNote } from '../../../components/common/ErrorNote';
import type { IconName } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import { SECOND } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { faded, type Theme } from '../../../theme/theme';
import { SoundDisc } from './SoundDisc';
import { UrgencyBars } from './UrgencyBars';

export interface SoundControls {
  selected: boolean;
  playing: boolean;
  problem: string | null;
  onSelect: () => void;
  onPreview: () => void;
}

interface Props extends SoundControls {
  icon: IconName;
  name: string;
  seconds: number;
  mood?: { label: string; rank: number };
  onEdit?: () => void;
}

export function SoundRow(props: Props): ReactElement {
  const { icon, name, seconds, mood, selected, playing, problem, onSelect, onPreview, onEdit } =
    props;
  const { t } = useTranslation();
  const format = useFormat();
  const { largeText } = useLayoutSize();
  const lengthMs = Math.max(1, Math.round(seconds)) * SECOND;
  const moods = mood ? [mood.label] : [];

  return (
    <Row testID="sound-row">
      <Line $selected={selected}>
        <Choice
          $ownLine={largeText}
          role="radio"
          aria-checked={selected}
          aria-label={[name, ...moods, format.span(lengthMs)].join(', ')}
          onPress={onSelect}
        >
          <SoundDisc icon={icon} selected={selected} playing={playing} />
          <Words>
            <Text variant="label">{name}</Text>
            <Facts>
              {mood && <UrgencyBars rank={mood.rank} />}
              <Text variant="caption" weight="regular" tone="quiet">
                {[...moods, format.stopwatch(lengthMs)].join(' · ')}
              </Text>
            </Facts>
          </Words>
        </Choice>
        {onEdit && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('sounds.edit', { name })}
            onPress={onEdit}
          />
        )}
        <IconButton
          icon={playing ? 'stop' : 'play'}
          variant={playing ? 'solid' : 'soft'}
          label={t(playing ? 'sounds.stop' : 'sounds.play', { name })}
          onPress={onPreview}
        />
      </Line>
      {problem ? (
        <Problem>
          <ErrorNote message={problem} />
        </Problem>
      ) : null}
    </Row>
  );
}

const highlight = ({ mode, colors }: Theme): string =>
  mode === 'day' ? colors.field : faded(colors.control, 0.14);

const Row = styled.View`
  padding: ${({ theme }) => theme.space.xs}px;
`;

const Line = styled.View<{ $selected: boolean }>`
  flex-flow: row wrap;
  align-items: center;
  justify-content: flex-end;
  padding-right: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $selected }) => ($selected ? highlight(theme) : 'transparent')};
`;

const Choice = styled(Tappable)<{ $ownLine: boolean }>`
  flex: 1;
  min-width: ${({ $ownLine }) => ($ownLine ? 100 : 0)}%;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.xs}px ${theme.space.sm}px`} 12px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const Words = styled.View`
  flex: 1;
  gap: 2px;
`;

const Facts = styled.View`
  flex-flow: row wrap;
  align-items: center;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;

const Problem = styled.View`
  padding: ${({ theme }) => theme.space.sm}px 12px;
`;

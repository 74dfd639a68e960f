import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { ELEMENT_COLORS, ELEMENT_ICONS } from '../../../art/elements';
import { Icon } from '../../../components/common/Icon';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import type { Move } from '../../../domain/creatures/moves';
import { BEATS } from '../../../domain/missions/battle';
import { faded } from '../../../theme/theme';
import { useMissionLayout } from '../hooks/useMissionLayout';

interface Props {
  move: Move;
  /** Not `disabled`, which would drop the keyboard's focus after every turn. */
  busy: boolean;
  compact: boolean;
  onPlay: (move: Move) => void;
}

/** Each move says what it beats, so there is no chart to remember. */
export const MoveButton = memo(function MoveButton({
  move,
  busy,
  compact,
  onPlay,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { textGrowth } = useMissionLayout();
  const { main, deep } = ELEMENT_COLORS[move.element];
  const name = t(`creatures.moves.${move.id}`);
  const element = t(`creatures.elements.${move.element}`);
  const beats = t('battle.beats', { element: t(`creatures.elements.${BEATS[move.element]}`) });
  const disc = compact ? 28 : 38;
  return (
    <Body
      aria-label={`${element}: ${name} ${beats}`}
      aria-busy={busy}
      onPress={() => onPlay(move)}
      style={{
        padding: compact ? 7 : 10,
        borderColor: faded(main, busy ? 0.16 : 0.5),
        backgroundColor: faded(main, busy ? 0.04 : 0.13),
      }}
    >
      <Disc style={{ width: disc, height: disc, backgroundColor: faded(main, busy ? 0.5 : 1) }}>
        <Icon name={ELEMENT_ICONS[move.element]} size={disc * 0.58} color={deep} />
      </Disc>
      <Words>
        <Text
          variant={compact ? 'label' : 'headline'}
          tone={busy ? 'quiet' : 'text'}
          maxFontSizeMultiplier={textGrowth}
        >
          {name}
        </Text>
        <Text
          variant={compact ? 'caption' : 'label'}
          weight="medium"
          tone="quiet"
          maxFontSizeMultiplier={textGrowth}
        >
          {beats}
        </Text>
      </Words>
    </Body>
  );
});

const Body = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
`;

const Disc = styled.View`
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.round}px;
`;

const Words = styled.View`
  flex: 1;
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.space.sm}px;
  padding-right: 6px;
`;

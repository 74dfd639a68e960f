import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { MissionArt } from '../../../art/MissionArt';
import { TappableCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Pill } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import type { Mission } from '../../../domain/missions/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { describeMission } from '../describeMission';

interface Props extends Pick<ViewProps, 'style'> {
  mission: Mission;
  chosen: boolean;
  /** The picture stands above the words. */
  upright: boolean;
  onPress: () => void;
}

export function MissionChoice({ mission, chosen, upright, onPress, style }: Props): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isCompact } = useLayoutSize();
  const name = t(`missions.names.${mission.type}`);
  const blurb = t(`missions.blurbs.${mission.type}`);
  const settings = describeMission(mission, t);
  return (
    <Body
      aria-label={`${name}. ${blurb} ${chosen ? t('missions.picker.chosen', { settings }) : ''}`.trim()}
      onPress={onPress}
      style={style}
      $chosen={chosen}
      $upright={upright}
    >
      <MissionArt type={mission.type} size={isTablet ? 112 : 68} />
      <Words $upright={upright}>
        <Text variant="headline">{name}</Text>
        <Text variant="caption" tone="quiet" align={upright ? 'center' : 'left'}>
          {blurb}
        </Text>
        {chosen && <Chosen tone="solid" icon="checkmark" label={settings} />}
      </Words>
      {!upright && !isCompact && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </Body>
  );
}

const Body = styled(TappableCard)<{ $chosen: boolean; $upright: boolean }>`
  flex-direction: ${({ $upright }) => ($upright ? 'column' : 'row')};
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-color: ${({ theme, $chosen }) => ($chosen ? theme.colors.control : theme.colors.cardBorder)};
`;

const Words = styled.View<{ $upright: boolean }>`
  ${({ $upright }) => ($upright ? 'align-self: stretch; align-items: center;' : 'flex: 1; align-items: flex-start;')}
  gap: 2px;
`;

const Chosen = styled(Pill)`
  margin-top: ${({ theme }) => theme.space.xs}px;
`;

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { styled } from 'styled-components/native';
import { Text } from '../../../components/common/Text';
import { SHAKE_THRESHOLD_G } from '../../../domain/missions/shake';
import { faded } from '../../../theme/theme';

interface Props {
  /** In g. */
  strength: Animated.Value;
}

/** How far along the bar the threshold stands. */
const MARK_PERCENT = 65;

export const StrengthMeter = memo(function StrengthMeter({ strength }: Props): ReactElement {
  const { t } = useTranslation();
  const scaleX = strength.interpolate({
    inputRange: [0.9, SHAKE_THRESHOLD_G, 3.2],
    outputRange: [0, MARK_PERCENT / 100, 1],
    extrapolate: 'clamp',
  });
  const pastMark = strength.interpolate({
    inputRange: [SHAKE_THRESHOLD_G, SHAKE_THRESHOLD_G + 0.01],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <Meter aria-hidden>
      <Track>
        <Goal />
        <Fill testID="shake-strength" style={{ transform: [{ scaleX }] }}>
          <StrongFill style={{ opacity: pastMark }} />
        </Fill>
      </Track>
      <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
        {t('missions.shake.strength')}
      </Text>
      <Mark>
        <Notch />
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {t('missions.shake.mark')}
        </Text>
      </Mark>
    </Meter>
  );
});

const Meter = styled.View`
  width: 100%;
  max-width: 300px;
  align-self: center;
  gap: ${({ theme }) => theme.space.sm}px;
  margin-top: 20px;
`;

const Track = styled.View`
  height: 14px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme }) => theme.colors.well};
`;

const Goal = styled.View`
  position: absolute;
  right: 0;
  width: ${100 - MARK_PERCENT}%;
  height: 100%;
  background-color: ${({ theme }) => faded(theme.colors.success, 0.2)};
`;

const Fill = styled(Animated.View)`
  flex: 1;
  transform-origin: left;
  background-color: ${({ theme }) => theme.colors.control};
`;

const StrongFill = styled(Animated.View)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.success};
`;

const Mark = styled.View`
  position: absolute;
  top: -4px;
  left: ${MARK_PERCENT - 15}%;
  width: 30%;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
`;

const Notch = styled.View`
  width: 3px;
  height: 22px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme }) => theme.colors.text};
`;

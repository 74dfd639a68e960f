import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { Icon } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import { faded } from '../theme/theme';
import { useStackNavigation } from './useStackNavigation';

export const PLUS_SIZE = 64;

export const NewAlarmButton = memo(function NewAlarmButton(): ReactElement {
  const { t } = useTranslation();
  const { colors, shadow } = useTheme();
  const navigation = useStackNavigation();
  return (
    <Target
      aria-label={t('common.newAlarm')}
      onPress={() => navigation.navigate('AlarmEditor')}
      style={{ boxShadow: shadow.raised }}
    >
      <Gradient colors={[colors.plusFrom, colors.plusTo]} start={[0, 0]} end={[1, 1]}>
        <Ring>
          <Icon name="add" size={32} tone="onControl" />
        </Ring>
      </Gradient>
    </Target>
  );
});

const Target = styled(Tappable)`
  position: absolute;
  top: -${({ theme }) => theme.space.sm}px;
  align-self: center;
  border-radius: ${PLUS_SIZE / 2}px;
`;

const Gradient = styled(LinearGradient)`
  width: ${PLUS_SIZE}px;
  height: ${PLUS_SIZE}px;
  padding: ${({ theme }) => theme.space.xs}px;
  border-radius: ${PLUS_SIZE / 2}px;
`;

const Ring = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${PLUS_SIZE / 2}px;
  border-width: 1px;
  border-color: ${({ theme }) => faded(theme.colors.onControl, 0.3)};
`;

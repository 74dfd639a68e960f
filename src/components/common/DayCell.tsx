import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';
import type { ColorToken } from '../../theme/theme';
import { EMPHASES } from './emphasis';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface DayLook {
  disabled?: boolean;
  tone?: 'solid' | 'soft' | 'danger';
  icon?: IconName;
  /** Spoken after the date. */
  note?: string;
}

interface Props {
  day: number;
  name: string;
  look: DayLook;
  isToday: boolean;
  /** Undefined in a calendar where no day is ever selected. */
  selected: boolean | undefined;
  onPress: () => void;
}

export function DayCell({ day, name, look, isToday, selected, onPress }: Props): ReactElement {
  const tone = selected ? 'solid' : look.tone;
  const colors = tone && EMPHASES[tone === 'soft' ? 'plain' : tone];
  // ARIA has no selected buttons, and phones have no pressed ones.
  const state = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected };
  return (
    <Target aria-label={name} disabled={look.disabled} onPress={onPress} {...state}>
      <Face $fill={colors?.fill} $ringed={isToday}>
        <Text
          variant="label"
          weight={tone || isToday ? 'semiBold' : 'medium'}
          tone={colors?.ink}
          maxFontSizeMultiplier={1.3}
          tabular
        >
          {day}
        </Text>
        {look.icon && <Icon name={look.icon} size={11} tone={colors?.ink} />}
      </Face>
    </Target>
  );
}

const Target = styled(Tappable)`
  flex: 1;
  min-height: ${({ theme }) => theme.size.target}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const Face = styled.View<{ $fill?: ColorToken; $ringed: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  margin: 2px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: ${({ $ringed }) => ($ringed ? 2 : 0)}px;
  border-color: ${({ theme }) => theme.colors.text};
  background-color: ${({ theme, $fill }) => ($fill ? theme.colors[$fill] : 'transparent')};
`;

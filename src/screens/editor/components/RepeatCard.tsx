import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { FormCard } from '../../../components/common/FormCard';
import { Pill } from '../../../components/common/Pill';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import type { AlarmDraft } from '../../../domain/alarms/types';
import { WEEKDAYS } from '../../../domain/time/calendar';
import type { Weekday } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import {
  WEEKEND,
  WORKWEEK,
  areSameDays,
  describeDays,
  describeSchedule,
} from '../../alarms/logic/describeDays';
import type { ChangeDraft } from '../hooks/useDraft';

interface Props extends Pick<AlarmDraft, 'repeatDays' | 'chosenDate'> {
  onChange: ChangeDraft;
}

const USUAL_WEEKS = [WORKWEEK, WEEKEND, WEEKDAYS];
/** The narrowest screen on which seven thumb-sized days fit side by side. */
const ONE_LINE_WIDTH = 360;

export const RepeatCard = memo(function RepeatCard({ onChange, ...schedule }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, largeText } = useLayoutSize();
  const { repeatDays } = schedule;

  const repeatOn = (days: readonly Weekday[]): void =>
    onChange({ repeatDays: days, chosenDate: null });
  const flip = (day: Weekday): void =>
    repeatOn(WEEKDAYS.filter((each) => repeatDays.includes(each) !== (each === day)));

  return (
    <FormCard heading={t('editor.repeat.heading')} aside={describeSchedule(schedule, format, t)}>
      <Days role="group" aria-label={t('editor.repeat.heading')}>
        {format.weekdays.map((day) => {
          const chosen = repeatDays.includes(day);
          return (
            <Day
              key={day}
              role="checkbox"
              aria-label={format.weekday(day, 'long')}
              aria-checked={chosen}
              onPress={() => flip(day)}
              $wrapped={largeText || width < ONE_LINE_WIDTH}
            >
              <DayFace $chosen={chosen}>
                <Text
                  variant="caption"
                  weight={chosen ? 'bold' : 'medium'}
                  tone={chosen ? 'onControl' : 'text'}
                >
                  {format.weekday(day, 'short')}
                </Text>
              </DayFace>
            </Day>
          );
        })}
      </Days>
      <Shortcuts>
        {USUAL_WEEKS.map((days) => {
          const label = describeDays(days, format, t);
          const chosen = areSameDays(days, repeatDays);
          return (
            <Shortcut
              key={label}
              role="checkbox"
              aria-label={label}
              aria-checked={chosen}
              onPress={() => repeatOn(chosen ? [] : days)}
            >
              <Pill label={label} tone={chosen ? 'solid' : 'plain'} />
            </Shortcut>
          );
        })}
      </Shortcuts>
    </FormCard>
  );
});

const Days = styled.View`
  flex-flow: row wrap;
  justify-content: center;
  margin: -4px -8px 0;
`;

const Day = styled(Tappable)<{ $wrapped: boolean }>`
  ${({ $wrapped }) => ($wrapped ? 'width: 25%;' : 'flex: 1;')}
  padding: 2px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const DayFace = styled.View<{ $chosen: boolean }>`
  min-height: ${({ theme }) => theme.size.target}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.colors.control : theme.colors.well)};
`;

const Shortcuts = styled.View`
  flex-flow: row wrap;
  justify-content: center;
  column-gap: 6px;
  margin: -14px -8px -10px;
`;

const Shortcut = styled(Tappable)`
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

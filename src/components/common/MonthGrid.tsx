import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { addMonths, datesOfMonth, weekdayOf } from '../../domain/time/calendar';
import type { LocalDate, LocalMonth } from '../../domain/time/types';
import { announce } from '../../hooks/announce';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { DayCell, type DayLook } from './DayCell';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  month: LocalMonth;
  onMonthChange: (month: LocalMonth) => void;
  minMonth?: LocalMonth;
  maxMonth?: LocalMonth;
  selected?: LocalDate | null;
  onPick: (date: LocalDate) => void;
  describeDay?: (date: LocalDate) => DayLook;
}

export function MonthGrid({
  month,
  onMonthChange,
  minMonth,
  maxMonth,
  selected,
  onPick,
  describeDay,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const dates = datesOfMonth(month);
  const blanks = format.weekdays.indexOf(weekdayOf(`${month}-01`));
  const weeks = Array.from({ length: Math.ceil((blanks + dates.length) / 7) }, (_, week) =>
    format.weekdays.map((_weekday, column) => dates[week * 7 + column - blanks]),
  );

  const turn = (months: number): void => {
    const next = addMonths(month, months);
    onMonthChange(next);
    announce(format.month(next));
  };

  const cell = (date: LocalDate | undefined, column: number): ReactElement => {
    if (!date) return <Blank key={column} />;
    const look = describeDay?.(date) ?? {};
    const spoken = [format.date(date, 'long'), date === today && t('common.today'), look.note];
    return (
      <DayCell
        key={date}
        day={Number(date.slice(-2))}
        name={spoken.filter(Boolean).join(', ')}
        look={look}
        isToday={date === today}
        selected={selected === undefined ? undefined : date === selected}
        onPress={() => onPick(date)}
      />
    );
  };

  return (
    <Grid style={style}>
      <Heading>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          disabled={minMonth !== undefined && month <= minMonth}
          onPress={() => turn(-1)}
        />
        <Centered variant="label">{format.month(month)}</Centered>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          disabled={maxMonth !== undefined && month >= maxMonth}
          onPress={() => turn(1)}
        />
      </Heading>
      <Heading aria-hidden>
        {format.weekdays.map((weekday) => (
          <Centered key={weekday} variant="caption" tone="quiet">
            {format.weekday(weekday, 'narrow')}
          </Centered>
        ))}
      </Heading>
      {weeks.map((week, index) => (
        <Week key={index}>{week.map(cell)}</Week>
      ))}
    </Grid>
  );
}

/** On a narrow phone it reaches into its parent's padding, so that each day is a full target. */
const Grid = styled.View`
  align-self: center;
  width: 100%;
  min-width: ${({ theme }) => 7 * theme.size.target}px;
`;

const Week = styled.View`
  flex-direction: row;
`;

const Heading = styled(Week)`
  align-items: center;
  margin-bottom: ${({ theme }) => theme.space.xs}px;
`;

const Centered = styled(Text)`
  flex: 1;
  text-align: center;
`;

const Blank = styled.View`
  flex: 1;
`;

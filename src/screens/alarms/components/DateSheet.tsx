import { useState, type ReactElement, type ReactNode } from 'react';
import { MonthGrid } from '../../../components/common/MonthGrid';
import { Text } from '../../../components/common/Text';
import { Sheet } from '../../../components/layout/Sheet';
import { monthOf } from '../../../domain/time/calendar';
import type { LocalDate } from '../../../domain/time/types';

interface CalendarProps {
  earliest: LocalDate;
  selected: LocalDate | null;
  onPick: (date: LocalDate) => void;
}

interface Props extends CalendarProps {
  open: boolean;
  onClose: () => void;
  title: string;
  prompt: string;
  children?: ReactNode;
}

/** Asks for a day to come. Picking one closes it. */
export function DateSheet({
  prompt,
  earliest,
  selected,
  onPick,
  children,
  ...sheet
}: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text tone="quiet">{prompt}</Text>
      <Calendar
        earliest={earliest}
        selected={selected !== null && selected >= earliest ? selected : null}
        onPick={(date) => {
          sheet.onClose();
          onPick(date);
        }}
      />
      {children}
    </Sheet>
  );
}

function Calendar({ earliest, selected, onPick }: CalendarProps): ReactElement {
  const [month, setMonth] = useState(monthOf(selected ?? earliest));
  return (
    <MonthGrid
      month={month}
      onMonthChange={setMonth}
      minMonth={monthOf(earliest)}
      selected={selected ?? undefined}
      describeDay={(date) => ({ disabled: date < earliest })}
      onPick={onPick}
    />
  );
}

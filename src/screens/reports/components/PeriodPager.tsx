import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectOldestMonth } from '../../../application/selectors/reports';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import type { Period } from '../../../domain/reports/periods';
import { monthOf } from '../../../domain/time/calendar';
import { announce } from '../../../hooks/announce';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';

interface Props {
  period: Period;
  stepsBack: number;
  onChange: (stepsBack: number) => void;
}

export function PeriodPager({
  period: { length, from, to },
  stepsBack,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const oldestMonth = useSelector(selectOldestMonth);
  const ends =
    length === 'year'
      ? [format.month(monthOf(from)), format.month(monthOf(to))]
      : [format.date(from, 'dayMonth'), format.date(to, 'dayMonthYear')];
  const range = ends.map((end) => end.replaceAll(' ', '\u00a0')).join(' – ');

  useEffect(() => announce(range), [range]);

  return (
    <Line>
      <IconButton
        icon="chevron-back"
        label={t('reports.trends.earlier')}
        disabled={oldestMonth === null || from <= `${oldestMonth}-01`}
        onPress={() => onChange(stepsBack + 1)}
      />
      <Range variant="label" align="center">
        {range}
      </Range>
      <IconButton
        icon="chevron-forward"
        label={t('reports.trends.later')}
        disabled={stepsBack === 0}
        onPress={() => onChange(stepsBack - 1)}
      />
    </Line>
  );
}

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  margin: -${({ theme }) => theme.space.sm}px 0;
`;

const Range = styled(Text)`
  flex: 1;
`;

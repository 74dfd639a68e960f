import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '../../../components/common/FormCard';
import { Text } from '../../../components/common/Text';
import { usualRingToUpMs, usualSince } from '../../../domain/reports/mornings';
import { monthOf } from '../../../domain/time/calendar';
import type { LocalDate } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import { useReportsSince } from '../hooks/useReportsSince';
import { SpanBars } from './SpanBars';

interface Props {
  date: LocalDate;
  tookMs: number;
}

const ABOUT_THE_SAME = 0.1;

export function AgainstUsual({ date, tookMs }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { reports, status } = useReportsSince(monthOf(usualSince(date)));
  const usualMs = status === 'whole' ? usualRingToUpMs(reports, date) : null;
  if (usualMs === null) return null;

  const gapMs = Math.abs(tookMs - usualMs);
  const verdict =
    gapMs <= usualMs * ABOUT_THE_SAME ? 'same' : tookMs < usualMs ? 'faster' : 'slower';
  return (
    <FormCard heading={t('reports.detail.usual.heading')}>
      <Text variant="headline">
        {t(`reports.detail.usual.${verdict}`, { span: format.span(gapMs) })}
      </Text>
      <SpanBars
        spans={[
          { label: t('reports.detail.usual.thisMorning'), ms: tookMs },
          { label: t('reports.detail.usual.usual'), ms: usualMs },
        ]}
      />
    </FormCard>
  );
}

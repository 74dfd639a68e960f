import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { HeroCard } from '../../../components/common/HeroCard';
import { Pill } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import { phasesOf } from '../../../domain/reports/phases';
import { missionTypeOf, ringToUpMs } from '../../../domain/reports/report';
import type { WakeSession } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { formatSpan } from '../../../i18n/format';
import { ringTitle } from '../../../i18n/ringTitle';
import { missionIcon } from '../../missions/missionIcon';
import { PhaseBar } from './PhaseBar';

interface Props {
  report: WakeSession;
}

function verdictOf(report: WakeSession, t: TFunction): { headline: string; note?: string } {
  if (report.state === 'missed') {
    const cause = report.openedAt === null ? 'neverOpened' : 'notFinished';
    return { headline: t('reports.marks.missed'), note: t(`reports.detail.outcomes.${cause}`) };
  }
  const tookMs = ringToUpMs(report);
  if (tookMs === null) return { headline: t('reports.detail.outcomes.early') };
  return {
    headline: t('reports.detail.upIn', { span: formatSpan(tookMs, t) }),
    note: report.closedBy ? t('reports.detail.outcomes.closedByOther') : undefined,
  };
}

export function ReportHero({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayoutSize();
  const { headline, note } = verdictOf(report, t);
  const mission = missionTypeOf(report);
  const phases = phasesOf(report);

  return (
    <Hero>
      <Text variant="overline" tone="accent">
        {format.date(report.date, 'full')}
      </Text>
      <Text role="heading" aria-level={2} variant={isCompact ? 'title' : 'display'} weight="bold">
        {headline}
      </Text>
      {note && <Text tone="quiet">{note}</Text>}
      <Pills>
        <Pill icon="alarm-outline" label={ringTitle(report, t)} />
        <Pill icon={missionIcon(mission)} label={t(`missions.names.${mission}`)} />
      </Pills>
      {phases.length > 1 && <PhaseBar phases={phases} />}
    </Hero>
  );
}

const Hero = styled(HeroCard)`
  gap: ${({ theme }) => theme.space.xs}px;
`;

const Pills = styled.View`
  flex-flow: row wrap;
  gap: ${({ theme }) => theme.space.sm}px;
  margin-top: ${({ theme }) => theme.space.sm}px;
`;

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '../../../components/common/FormCard';
import { Text } from '../../../components/common/Text';
import { fastestMission, FEWEST_FOR_PACE, type MissionPace } from '../../../domain/reports/trends';
import { SpanBars } from './SpanBars';

interface Props {
  paces: readonly MissionPace[];
}

export function MissionPaces({ paces }: Props): ReactElement {
  const { t } = useTranslation();
  const fastest = fastestMission(paces);
  const spans = paces.map(({ mission, typicalMs }) => ({
    label: t(`missions.names.${mission}`),
    ms: typicalMs,
  }));

  return (
    <FormCard heading={t('reports.trends.pace.heading')}>
      {paces.length < 2 ? (
        <Text variant="caption" tone="quiet">
          {t('reports.trends.pace.tooFew', { count: FEWEST_FOR_PACE })}
        </Text>
      ) : (
        <>
          <Text variant="headline">
            {fastest
              ? t('reports.trends.pace.fastest', { mission: t(`missions.names.${fastest}`) })
              : t('reports.trends.pace.close')}
          </Text>
          <SpanBars spans={spans} />
        </>
      )}
    </FormCard>
  );
}

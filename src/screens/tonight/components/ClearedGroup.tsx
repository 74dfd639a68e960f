import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '../../../components/common/GroupRow';
import { Icon } from '../../../components/common/Icon';
import { RowGroup } from '../../../components/common/RowGroup';
import type { Readiness } from '../../../domain/readiness/types';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';

interface Props {
  readiness: Readiness;
}

const TICK = <Icon name="checkmark-circle" size={22} tone="success" />;

export function ClearedGroup({ readiness: { cleared, armedThrough } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const allArmed = useSelector((state) => state.arming.firstUnarmedAt === null);
  if (cleared.length === 0 && !armedThrough) return null;

  return (
    <RowGroup heading={t('tonight.checked')}>
      {armedThrough && (
        <GroupRow
          label={t('tonight.armedThrough', {
            date: format.date(armedThrough.date),
            time: format.clockAt(armedThrough.scheduledFor),
          })}
          detail={t(allArmed ? 'tonight.allArmed' : 'tonight.armMore')}
          trailing={TICK}
        />
      )}
      {cleared.map((concern) => (
        <GroupRow key={concern} label={t(`tonight.concerns.${concern}.cleared`)} trailing={TICK} />
      ))}
    </RowGroup>
  );
}

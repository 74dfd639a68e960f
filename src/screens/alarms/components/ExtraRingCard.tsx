import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { selectMayNotify } from '../../../application/selectors/alarms';
import { ErrorNote } from '../../../components/common/ErrorNote';
import { IconButton } from '../../../components/common/IconButton';
import { PromptRow } from '../../../components/common/PromptRow';
import { promptTimeOf } from '../../../domain/wake/rules';
import type { PlannedRing } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { useDispatch } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { Countdown } from './Countdown';

interface Props {
  ring: PlannedRing;
}

/** A ring that has no row: a nap, a test, or a "Still awake?" that has yet to be asked. */
export function ExtraRingCard({ ring }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const notArmed = useSelector(
    (state) => !selectMayNotify(state) || state.arming.failedRingIds.includes(ring.id),
  );
  const title = t(`wake.untitled.${ring.kind}`);
  const warning = notArmed && <ErrorNote message={t('alarms.pending.notArmed')} />;

  if (ring.kind === 'recheck') {
    const asksAt = promptTimeOf(ring);
    return (
      <PromptRow
        testID="awake-check"
        icon="eye"
        title={title}
        detail={t('alarms.pending.asksAt', { time: format.clockAt(asksAt) })}
        trailing={<Countdown until={asksAt} />}
      >
        {warning}
      </PromptRow>
    );
  }

  const isNap = ring.kind === 'nap';
  return (
    <PromptRow
      testID="pending-ring"
      icon={isNap ? 'bed' : 'flask'}
      tone="solid"
      title={title}
      detail={t('alarms.pending.ringsAt', { time: format.clockAt(ring.scheduledFor) })}
      trailing={
        <>
          <Countdown until={ring.scheduledFor} />
          <Cancel
            variant="soft"
            icon="close"
            label={t(isNap ? 'alarms.pending.cancelNap' : 'alarms.pending.cancelTest')}
            onPress={() => dispatch({ type: 'rings/cancel', id: ring.id })}
          />
        </>
      }
    >
      {warning}
    </PromptRow>
  );
}

const Cancel = styled(IconButton)`
  margin: -4px;
`;

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectMayNotify } from '../../../application/selectors/alarms';
import { ErrorNote } from '../../../components/common/ErrorNote';
import { IconButton } from '../../../components/common/IconButton';
import { PromptRow } from '../../../components/common/PromptRow';
import { promptTimeOf } from '../../../domain/wake/rules';
import type { PlannedRing } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { useDispatch } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { useCountdown } from '../hooks/useCountdown';

interface Props {
  ring: PlannedRing;
}

const ICONS = { alarm: 'alarm', nap: 'bed', test: 'flask', recheck: 'eye' } as const;

/** A ring that has no row: a nap, a test, or a "Still awake?" that has yet to be asked. */
export function ExtraRingCard({ ring }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const notArmed = useSelector(
    (state) => !selectMayNotify(state) || state.arming.failedRingIds.includes(ring.id),
  );
  const isCheck = ring.kind === 'recheck';
  const at = isCheck ? promptTimeOf(ring) : ring.scheduledFor;
  const span = format.span(useCountdown(at));

  return (
    <PromptRow
      testID={isCheck ? 'awake-check' : 'pending-ring'}
      icon={ICONS[ring.kind]}
      tone="solid"
      title={`${t(`wake.untitled.${ring.kind}`)} · ${format.clockAt(at)}`}
      detail={t(isCheck ? 'alarms.pending.asksIn' : 'alarms.ringsIn', { span })}
      trailing={
        !isCheck && (
          <Cancel
            variant="soft"
            icon="close"
            label={t(
              ring.kind === 'nap' ? 'alarms.pending.cancelNap' : 'alarms.pending.cancelTest',
            )}
            onPress={() => dispatch({ type: 'rings/cancel', id: ring.id })}
          />
        )
      }
    >
      {notArmed && <ErrorNote message={t('alarms.pending.notArmed')} />}
    </PromptRow>
  );
}

const Cancel = styled(IconButton)`
  margin: -4px;
`;

import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mendPermission } from '../../../application/usecases/mendPermission';
import { readStepAccess } from '../../../application/usecases/readStepAccess';
import { GroupRow } from '../../../components/common/GroupRow';
import { Icon } from '../../../components/common/Icon';
import { RowGroup } from '../../../components/common/RowGroup';
import type { StepAccess } from '../../../domain/readiness/types';
import { usePhoneReading } from '../../../hooks/usePhoneReading';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { useShowToast } from '../../../hooks/useShowToast';
import { useTestRing } from '../hooks/useTestRing';

const ICONS = { notifications: 'notifications-outline', motion: 'walk-outline' } as const;

export function PermissionsGroup(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const notifications = useSelector((state) => state.phone.notifications);
  const [motion, readMotionAgain] = usePhoneReading(
    useCallback(() => readStepAccess(runtime), [runtime]),
  );

  // Starting a test alarm can bring up the system's prompt.
  const testRingId = useTestRing()?.id;
  useEffect(() => readMotionAgain(), [readMotionAgain, testRingId]);

  const row = (permission: keyof typeof ICONS, status: StepAccess | null): ReactElement => {
    const mendable = status === 'askable' || status === 'denied';
    const mend = (): Promise<void> =>
      mendPermission(runtime, permission).then(readMotionAgain, () =>
        showToast({ tone: 'error', message: t('settings.permissions.cannotOpen') }),
      );
    return (
      <GroupRow
        icon={ICONS[permission]}
        tone={status === 'denied' ? 'danger' : 'plain'}
        label={t(`settings.permissions.${permission}`)}
        detail={t(`settings.permissions.${status ?? 'unknown'}`)}
        trailing={
          status === 'granted' ? (
            <Icon name="checkmark-circle" size={22} tone="success" />
          ) : undefined
        }
        onPress={mendable ? mend : undefined}
      />
    );
  };

  return (
    <RowGroup heading={t('settings.permissions.heading')} footnote={t('settings.permissions.why')}>
      {row('notifications', notifications)}
      {row('motion', motion)}
    </RowGroup>
  );
}

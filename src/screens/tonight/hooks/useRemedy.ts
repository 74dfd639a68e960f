import { useTranslation } from 'react-i18next';
import { askForNotifications } from '../../../application/usecases/askForNotifications';
import { toneOf } from '../../../application/usecases/inspectPhone';
import { mendPermission } from '../../../application/usecases/mendPermission';
import { defaultSettings } from '../../../domain/alarms/draft';
import type { Concern } from '../../../domain/readiness/types';
import type { PlannedRing } from '../../../domain/wake/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';
import { useStackNavigation } from '../../../navigation/useStackNavigation';

/** Mends a problem, or goes to the place where it is mended. */
export function useRemedy(ring: PlannedRing | null): (concern: Concern) => Promise<void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();

  async function remedy(concern: Concern): Promise<void> {
    switch (concern) {
      case 'notificationsOff':
        return mendPermission(runtime, 'notifications');
      case 'motionDenied':
        return mendPermission(runtime, 'motion');
      case 'notArmed':
      case 'unanswered':
        // Any answer about the permission starts a scheduling run.
        await askForNotifications(runtime);
        return runtime.settled();
      case 'silentAlarm':
      case 'soundMissing':
      case 'noStepCounter':
        return navigation.navigate('AlarmEditor', { alarmId: ring?.alarmId ?? undefined });
      default: {
        const settings = ring?.settings ?? defaultSettings(runtime.store.getState().preferences);
        return runtime.services.notifier.openSettings({
          obstacle: concern,
          tone: toneOf(settings),
        });
      }
    }
  }

  return (concern) =>
    remedy(concern).catch(() =>
      showToast({ tone: 'error', message: t('settings.permissions.cannotOpen') }),
    );
}

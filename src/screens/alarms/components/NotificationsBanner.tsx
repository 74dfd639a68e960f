import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectRings } from '../../../application/selectors/alarms';
import { askForNotifications } from '../../../application/usecases/askForNotifications';
import { Banner } from '../../../components/common/Banner';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { useShowToast } from '../../../hooks/useShowToast';

export function NotificationsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const permission = useSelector((state) => state.phone.notifications);
  // A fresh install has not been asked yet, and is asked when its first alarm is saved.
  const askable = useSelector((state) => permission === 'askable' && selectRings(state).length > 0);
  if (!askable && permission !== 'denied') return null;

  const openSettings = (): void =>
    void runtime.services.notifier
      .openSettings()
      .catch(() => showToast({ message: t('alarms.refused.settings'), tone: 'error' }));

  return (
    <Banner
      testID="notifications-off"
      tone="danger"
      icon="notifications-off"
      title={t('alarms.permission.title')}
      message={t('alarms.permission.message')}
      action={
        askable
          ? {
              label: t('alarms.permission.allow'),
              onPress: () => void askForNotifications(runtime),
            }
          : { label: t('common.openSettings'), onPress: openSettings }
      }
    />
  );
}

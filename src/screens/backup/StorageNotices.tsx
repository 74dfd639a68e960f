import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { acknowledgeDamage } from '../../application/usecases/acknowledgeDamage';
import { retryStorage } from '../../application/usecases/retryStorage';
import { Banner } from '../../components/common/Banner';
import { useFormat } from '../../hooks/useFormat';
import { useRuntime } from '../../hooks/useRuntime';
import { useSelector } from '../../hooks/useSelector';
import type { Copy } from '../../i18n/copy';
import type { ReadFault, ReadFaults } from '../../services/types/Vault';

/** What the sleeper knows each collection as. */
const PARTS: Record<keyof ReadFaults, keyof Copy['storage']['parts']> = {
  alarms: 'alarms',
  rings: 'alarms',
  sounds: 'sounds',
  sessions: 'reports',
  archive: 'reports',
  outcomes: 'progress',
  tally: 'progress',
  creatures: 'progress',
  achievements: 'progress',
  preferences: 'settings',
};

export function StorageNotices(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const runtime = useRuntime();
  const faults = useSelector((state) => state.storage.faults);
  const unsaved = useSelector((state) => state.storage.unsaved);

  function partsThatAre(fault: ReadFault): { parts: string } | null {
    const names = (Object.keys(PARTS) as (keyof ReadFaults)[]).filter(
      (name) => faults[name] === fault,
    );
    const parts = new Set(names.map((name) => t(`storage.parts.${PARTS[name]}`)));
    return parts.size > 0 ? { parts: format.list([...parts]) } : null;
  }

  const unreadable = partsThatAre('unreadable');
  const newer = partsThatAre('newer');
  const damaged = partsThatAre('damaged');
  const retry = { label: t('common.retry'), onPress: () => void retryStorage(runtime) };

  return (
    <>
      {unreadable && (
        <Banner
          tone="danger"
          title={t('storage.unreadable.title', unreadable)}
          message={t('storage.unreadable.message')}
          action={retry}
        />
      )}
      {newer && (
        <Banner
          tone="danger"
          title={t('storage.newer.title')}
          message={t('storage.newer.message', newer)}
        />
      )}
      {damaged && (
        <Banner
          tone="danger"
          title={t('storage.damaged.title')}
          message={t('storage.damaged.message', damaged)}
          action={{
            label: t('storage.damaged.action'),
            onPress: () => void acknowledgeDamage(runtime),
          }}
        />
      )}
      {unsaved && (
        <Banner
          tone="danger"
          title={t('storage.unsaved.title')}
          message={t('storage.unsaved.message')}
          action={retry}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { acknowledgeDamage } from '../../application/usecases/acknowledgeDamage';
import { retryStorage } from '../../application/usecases/retryStorage';
import { Banner } from '../../components/common/Banner';
import { useFormat } from '../../hooks/useFormat';
import { useRuntime } from '../../hooks/useRuntime';
import { useSelector } from '../../hooks/useSelector';
import type { ReadFault } from '../../services/types/Vault';
import { partOf } from './logic/parts';

export function StorageNotices(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const runtime = useRuntime();
  const faults = useSelector((state) => state.storage.faults);
  const unsaved = useSelector((state) => state.storage.unsaved);

  function partsThatAre(fault: ReadFault): { parts: string } | null {
    const parts = Object.entries(faults).flatMap(
      ([name, each]) => (each === fault && partOf(name)) || [],
    );
    const words = [...new Set(parts)].map((part) => t(`storage.parts.${part}`));
    return words.length > 0 ? { parts: format.list(words) } : null;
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

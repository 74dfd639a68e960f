import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { BlankState } from '../common/BlankState';
import { deferred } from '../deferred';
import { Backdrop } from './Backdrop';
import { PageScroll } from './PageScroll';

const SceneArt = deferred(async () => (await import('../../art/SceneArt')).SceneArt);

/** Takes the place of a screen that crashed. */
export function Trouble({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Backdrop>
      <PageScroll>
        <BlankState
          art={
            <ErrorBoundary fallback={null}>
              <SceneArt scene="trouble" size={160} />
            </ErrorBoundary>
          }
          title={t('common.trouble.title')}
          message={t('common.trouble.message')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => resetErrorBoundary(),
          }}
        />
      </PageScroll>
    </Backdrop>
  );
}

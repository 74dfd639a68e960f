import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../../components/common/Spinner';
import { Columns } from '../../components/layout/Columns';
import { Page } from '../../components/layout/Page';
import { SECOND } from '../../domain/time/units';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ClearedGroup } from './components/ClearedGroup';
import { ProblemRow } from './components/ProblemRow';
import { UnseenGroup } from './components/UnseenGroup';
import { VerdictCard } from './components/VerdictCard';
import { useReadiness } from './hooks/useReadiness';
import { useRemedy } from './hooks/useRemedy';

/** Do Not Disturb can be switched from the notification shade, without leaving the app. */
const INSPECT_EVERY_MS = 3 * SECOND;

export function TonightScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [readiness, inspectAgain] = useReadiness(INSPECT_EVERY_MS);
  const remedy = useRemedy(readiness?.nextRing ?? null);

  return (
    <Page title={t('common.readyForTonight')} onBack={navigation.goBack} wide>
      {readiness ? (
        <Columns
          first={
            <>
              <VerdictCard readiness={readiness} />
              {readiness.problems.map((problem) => (
                <ProblemRow
                  key={problem.concern}
                  problem={problem}
                  onFix={() => remedy(problem.concern).then(inspectAgain)}
                />
              ))}
            </>
          }
          second={
            <>
              <UnseenGroup ring={readiness.nextRing} />
              <ClearedGroup readiness={readiness} />
            </>
          }
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}

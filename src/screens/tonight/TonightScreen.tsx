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

  const problems = readiness?.problems ?? [];
  const byEar = readiness && <UnseenGroup ring={readiness.nextRing} />;
  const toFix = problems.map((problem) => (
    <ProblemRow
      key={problem.concern}
      problem={problem}
      onFix={() => remedy(problem.concern).then(inspectAgain)}
    />
  ));

  return (
    <Page title={t('common.readyForTonight')} onBack={navigation.goBack} wide>
      {readiness ? (
        <>
          <VerdictCard readiness={readiness} />
          <Columns
            first={toFix.length > 0 ? toFix : byEar}
            second={
              <>
                {toFix.length > 0 && byEar}
                <ClearedGroup readiness={readiness} />
              </>
            }
          />
        </>
      ) : (
        <Spinner />
      )}
    </Page>
  );
}

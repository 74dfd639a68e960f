import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptRow } from '../../components/common/PromptRow';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useReadiness } from './hooks/useReadiness';
import { CONCERN_ICONS } from './logic/concernIcons';

/** For the alarm list: what would silence the next ring. Denied notifications have a banner there. */
export function TonightPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [readiness] = useReadiness();
  const problem = readiness?.problems.find(
    ({ concern, silencing }) => silencing && concern !== 'notificationsOff',
  );
  if (!problem || !readiness?.nextRing) return null;

  return (
    <PromptRow
      testID="tonight-prompt"
      tone="danger"
      icon={CONCERN_ICONS[problem.concern]}
      title={t(`tonight.concerns.${problem.concern}.problem`)}
      detail={t('tonight.prompt')}
      onPress={() => navigation.navigate('Tonight')}
    />
  );
}

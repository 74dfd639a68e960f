import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectMayNotify } from '../../../application/selectors/alarms';
import { Banner } from '../../../components/common/Banner';
import { TappableCard } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { snoozesLeft } from '../../../domain/wake/rules';
import type { WakeSession } from '../../../domain/wake/types';
import { useDispatch } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';

interface Props {
  session: WakeSession;
}

export function SnoozeButton({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const failed = useSelector((state) => state.wake.snoozeFailed);
  const mayNotify = useSelector(selectMayNotify);
  const terms = t('wake.snoozesLeft', {
    minutes: session.settings.snoozeMinutes,
    count: snoozesLeft(session),
  });

  return (
    <>
      {failed && <Banner tone="danger" message={t('wake.snoozeFailed')} />}
      {!mayNotify && <Banner icon="notifications-off-outline" message={t('wake.keepOpen')} />}
      <Body
        aria-label={t('wake.snooze')}
        accessibilityHint={terms}
        onPress={() => dispatch({ type: 'wake/snooze', sessionId: session.id })}
      >
        <Text variant="headline">{t('wake.snooze')}</Text>
        <Text variant="caption" tone="quiet" align="center">
          {terms}
        </Text>
      </Body>
    </>
  );
}

const Body = styled(TappableCard)`
  min-height: 64px;
  align-items: center;
  justify-content: center;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px`};
`;
